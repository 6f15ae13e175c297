import { jan } from '@test/actions';
import { backUpAndCarryOn, journal, pickBackup, saveBackup, strays } from '@test/backups';
import { erase, find, launch, press, shows, tab } from '@test/screens';
import { media } from '@test/standIns/media';
import { sqlite } from '@test/standIns/sqlite';
import { filesOf } from '@/domain/photos';
import { generate, TEN_YEARS } from '../../../bench/generate';

test('ten years, saved, erased and restored, are equal row for row and byte for byte', async () => {
  const { bytes, fileNames } = await generate(TEN_YEARS, jan(4), 3);
  await sqlite.reset(bytes);
  // Each holds a ZIP signature, which a reader that scans would take for the next entry.
  for (const name of fileNames.flatMap(filesOf)) {
    media.files.set(`documents/photos/${name}`, `\xff\xd8PK\x07\x08PK\x03\x04${name}`);
  }
  await launch();
  const zip = await saveBackup();
  const before = JSON.stringify(journal().rows);
  const { photos } = journal();
  await erase();
  await pickBackup(zip);
  expect(shows('3652 ticked days, 3000 notes and 1000 photos')).toBe(true);
  await press('Restore');
  expect(JSON.stringify(journal().rows) === before).toBe(true);
  expect([journal().photos, strays()]).toEqual([photos, []]);
});

test.each(['failure', 'kill'])(
  'a %s at any stage leaves one journal or the other, whole',
  async (fault) => {
    const { zip, saved, current } = await backUpAndCarryOn();
    const start = { database: sqlite.file(), files: new Map(media.files) };
    const outcomes = new Set();
    for (let failing = 1, stages = 1; failing <= stages; failing++) {
      await sqlite.reset(start.database);
      media.files = new Map(start.files);
      await launch();
      await tab('Settings');
      let left;
      stages = 0;
      sqlite.before = media.before = (stage) => {
        // A stage is a file operation, or a statement that begins something.
        if (!/^([a-z]|BEGIN|BACKUP|UPDATE settings SET restore|\s*PRAGMA)/.test(stage)) return;
        if (++stages !== failing) return;
        if (fault === 'kill') left = { database: sqlite.file(), files: new Map(media.files) };
        throw new Error('I/O error');
      };
      await pickBackup(zip);
      if (find('button', 'Replace everything')) await press('Replace everything');
      stages += Number(stages === failing);
      sqlite.before = media.before = undefined;
      if (left) await sqlite.reset(left.database);
      if (left) media.files = left.files;
      await launch();
      const outcome = sqlite.dump().photos.length === 1 ? saved : current;
      expect(journal()).toEqual(outcome);
      expect(strays().filter((path) => path !== 'tmp/picked')).toEqual([]);
      outcomes.add(outcome);
    }
    expect(outcomes.size).toBe(2);
  },
);
