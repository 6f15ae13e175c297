// expo-sqlite's native module on sql.js, so that the library's own JavaScript and real SQL run.
import initSqlJs from 'sql.js';

let engine;
let disk;

export const sqlite = {
  /** Called before each statement. Throw to fail it, or return a promise to hold it. */
  before: undefined as undefined | ((source: string) => unknown),

  async reset(bytes?) {
    engine ??= await initSqlJs();
    disk?.close();
    disk = new engine.Database(bytes && new Uint8Array(bytes));
    sqlite.before = undefined;
  },

  /** The file's bytes. Like a killed process, this drops the connection. */
  file: () => Buffer.from(disk.export()),

  rows(source) {
    const [{ columns, values } = { columns: [], values: [] }] = disk.exec(source);
    return values.map((row) => Object.fromEntries(columns.map((name, i) => [name, row[i]])));
  },

  dump() {
    const tables = sqlite.rows("SELECT name FROM sqlite_master WHERE type = 'table'");
    return Object.fromEntries(
      tables.map(({ name }) => [name, sqlite.rows(`SELECT * FROM ${name}`)]),
    );
  },

  /** Fails every statement that matches, until `before` is cleared. */
  fail(pattern) {
    sqlite.before = (source) => {
      if (pattern.test(source)) throw new Error('disk I/O error');
    };
  },
};

class NativeDatabase {
  async initAsync() {}
  async closeAsync() {}
  async execAsync(source) {
    if (source !== 'ROLLBACK') await sqlite.before?.(source);
    disk.exec(source);
  }
  async prepareAsync(statement, source) {
    Object.assign(statement, { source, handle: disk.prepare(source) });
  }
}

class NativeStatement {
  async runAsync(_database, values) {
    await sqlite.before?.(this.source);
    this.handle.bind(Object.values(values));
    const firstRowValues = this.handle.step() ? this.handle.get() : [];
    return { firstRowValues, changes: disk.getRowsModified(), lastInsertRowId: 0 };
  }
  async getAllAsync() {
    const rows = [];
    while (this.handle.step()) rows.push(this.handle.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.handle.getColumnNames();
  }
  async finalizeAsync() {
    this.handle.free();
  }
}

export const nativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: 'SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
