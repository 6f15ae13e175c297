import type { Holdings } from '@/domain/holdings';
import type { Sql } from './sql';

/** `files` are the photo files that are there. */
export async function readHoldings(sql: Sql, files: readonly string[]): Promise<Holdings> {
  const [holdings] = await sql.getAllAsync<Holdings>(
    `SELECT (SELECT count(DISTINCT date) FROM completions) AS days,
       (SELECT count(*) FROM notes) AS notes,
       (SELECT count(*) FROM photos WHERE fileName IN (SELECT value FROM json_each(?))) AS photos,
       (SELECT max(day) FROM (SELECT onboardedOn AS day FROM settings
         UNION ALL SELECT max(date) FROM completions
         UNION ALL SELECT max(date) FROM notes
         UNION ALL SELECT max(date) FROM photos)) AS upTo`,
    [JSON.stringify(files)],
  );
  return holdings as Holdings;
}
