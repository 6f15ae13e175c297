import { expect, test } from '@playwright/test';
import initSqlJs from 'sql.js';
import { killer, startIn } from './support/kill';
import { readDatabase } from './support/storage';

/** Runs in the page: reports each COMMIT that SQLite's worker has answered. */
function reportCommits() {
  const send = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    if (message.data?.source === 'COMMIT') {
      this.addEventListener('message', ({ data }) => {
        if (data.id === message.id && !data.error) console.log('committed');
      });
    }
    send.call(this, message);
  };
}

/** Runs in the page: ticks every open step of the last seven days, as fast as they appear. */
async function burst() {
  for (let day = 0; day < 7; day++) {
    for (const box of document.querySelectorAll<HTMLElement>(
      '[role=checkbox][aria-checked=false]',
    )) {
      box.click();
      await Promise.resolve();
    }
    document.querySelector<HTMLElement>('[aria-label="Previous day"]').click();
    await Promise.resolve();
  }
}

test('killed five times in a burst of ticks, the database opens with every saved tick', async () => {
  test.slow();
  const faults: string[] = [];
  const profile = test.info().outputPath('profile');
  const { Database } = await initSqlJs();

  const start = () => startIn(profile, faults, reportCommits);

  let app = await start();
  await app.onboard('Hydrating', 'Hydrating');
  let saved = 0;

  // Each round has a month of its own, with 49 open steps in its edit window.
  for (const [round, killAfter] of [2, 5, 3, 7, 4].entries()) {
    await app.page.clock.setSystemTime(`2027-0${round + 2}-20T09:00:00Z`);
    await app.page.goto('/');
    await expect(app.step('Cleanse, AM')).toBeVisible();
    const context = app.page.context();
    const kill = await killer(context);
    const closed = context.waitForEvent('close');
    let commits = 0;
    app.page.on('console', (message) => {
      if (message.text() !== 'committed' || ++commits !== killAfter) return;
      kill();
    });
    await app.page.evaluate(burst).catch(() => {});
    await closed;

    app = await start();
    await expect(app.step('Cleanse, AM')).toBeVisible();
    const database = new Database(await readDatabase(app.page));
    const answer = (query) => database.exec(query)[0].values[0][0];
    expect(answer('PRAGMA integrity_check')).toBe('ok');
    const ticks = answer('SELECT count(*) FROM completions');
    expect(ticks).toBeGreaterThanOrEqual(saved + commits);
    saved = ticks;
  }

  await app.page.context().close();
  expect(saved, 'the kills cut the bursts short').toBeLessThan(5 * 49);
  expect(faults).toEqual([]);
});
