import { addStep, begin, editStep, goTo, items, step, tapOn } from '@test/actions';
import { sqlite } from '@test/standIns/sqlite';
import * as fc from 'fast-check';
import { read } from '@/db/connection';
import { readMonth } from '@/db/history';
import { shiftDay } from '@/domain/dates';
import { queryClient } from '@/state/core/queries';
import { resetStores } from '@/state/core/store';
import { monthRead } from './history';

const MONTHS = ['2026-12', '2027-01', '2027-02', '2027-03'];

/** A day's ticks are in no order. */
const tidy = ({ ticks, days, ...rest }) => ({
  ...rest,
  days: Object.entries(days),
  ticks: Object.entries(ticks)
    .map(([day, list]) => day + list.map((tick) => JSON.stringify(tick)).sort())
    .sort(),
});

const below = (limit) => fc.noBias(fc.nat(limit - 1));
const burst = fc.record({
  today: below(12).map((n) => shiftDay('2027-01-27', n)),
  edit: below(8),
  failing: below(40),
  taps: fc.array(fc.record({ ago: fc.oneof(below(2), below(7)), row: below(4) }), { maxLength: 6 }),
});

test('after any ticks, under any clock, every month in memory equals a fresh read', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(burst, { minLength: 4 }), async (bursts) => {
      await sqlite.reset();
      resetStores();
      goTo('2027-01-30');
      await begin();
      for (const { today, edit, failing, taps } of bursts) {
        goTo(today);
        if (edit === 0) await addStep(today);
        if (edit === 1) await editStep('Cleanse', { paused: !step('Cleanse').paused });
        for (const month of MONTHS) await queryClient.fetchQuery(monthRead(month));

        const targets = [];
        for (const { ago, row } of taps) {
          const day = shiftDay(today, -ago);
          const list = await items(day);
          targets.push([day, list[row % list.length].stepId]);
        }
        let statements = 0;
        sqlite.before = () => {
          if (statements++ === failing) throw new Error('disk I/O error');
        };
        await Promise.all(targets.map(([day, stepId]) => tapOn(day, stepId)));
        sqlite.before = undefined;

        for (const month of MONTHS) {
          expect(tidy(await queryClient.fetchQuery(monthRead(month)))).toEqual(
            tidy(await read((sql) => readMonth(sql, month))),
          );
        }
      }
    }),
    { seed: 20270107, numRuns: 25 },
  );
});
