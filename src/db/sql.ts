export type SqlValue = string | number | null;

/** The part of a SQLite connection that the record files use. Values are always bound. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, values: SqlValue[]): Promise<void>;
  getAllAsync<Row>(source: string, values: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** A record as SQLite returns it: booleans are 0 or 1, and lists are JSON. */
export type Stored<T> = {
  [K in keyof T]: T[K] extends boolean ? number : T[K] extends readonly unknown[] ? string : T[K];
};
