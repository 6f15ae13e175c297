// expo-sqlite's native module on sql.js, so that the library's own JavaScript and real SQL run.
import initSqlJs from 'sql.js';

let engine;
let disk;
let given;
let connections = 0;

function replaceDisk(bytes?) {
  disk?.close();
  given = Buffer.from(bytes ?? []);
  disk = new engine.Database(bytes && new Uint8Array(bytes));
}

export const sqlite = {
  /**
   * Called before each statement, and with "DELETE FILE", "SERIALIZE" or "BACKUP" before those.
   * Throw to fail it, or return a promise to hold it.
   */
  before: undefined as undefined | ((source: string, inMemory?: boolean) => unknown),

  async reset(bytes?) {
    engine ??= await initSqlJs();
    replaceDisk(bytes);
    sqlite.before = undefined;
  },

  /** The file's bytes. One that SQLite cannot read, or has never written, is as it was given. */
  file() {
    try {
      return sqlite.rows('PRAGMA page_count')[0].page_count ? Buffer.from(disk.export()) : given;
    } catch {
      return given;
    }
  },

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

  /** Holds every statement that matches, until the function that it returns is called. */
  hold(pattern = /./) {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    sqlite.before = (source) => pattern.test(source) && held;
    return release;
  },

  /** Fails every statement that matches, until `before` is cleared. */
  fail(pattern) {
    sqlite.before = (source) => {
      if (pattern.test(source)) throw new Error('disk I/O error');
    };
  },
};

class NativeDatabase {
  constructor(path, _options, bytes) {
    if (path === ':memory:') this.memory = new engine.Database(bytes && new Uint8Array(bytes));
    else connections += 1;
  }
  get handle() {
    if (this.closed) throw new Error('Access to closed resource');
    return this.memory ?? disk;
  }
  async initAsync() {}
  async closeAsync() {
    if (this.memory) this.handle.close();
    else {
      connections -= 1;
      // A real connection takes its settings with it.
      disk.exec('PRAGMA writable_schema = RESET');
    }
    this.closed = true;
  }
  async execAsync(source) {
    if (source !== 'ROLLBACK') await sqlite.before?.(source, !!this.memory);
    this.handle.exec(source);
  }
  async prepareAsync(statement, source) {
    Object.assign(statement, { source, handle: this.handle.prepare(source) });
  }
  async serializeAsync() {
    await sqlite.before?.('SERIALIZE');
    return this.handle.export();
  }
}

class NativeStatement {
  step() {
    this.failed = true;
    const hasRow = this.handle.step();
    this.failed = false;
    return hasRow;
  }
  async runAsync(database, values) {
    await sqlite.before?.(this.source, !!database.memory);
    this.handle.bind(Object.values(values));
    const firstRowValues = this.step() ? this.handle.get() : [];
    return { firstRowValues, changes: database.handle.getRowsModified(), lastInsertRowId: 0 };
  }
  async getAllAsync() {
    const rows = [];
    while (this.step()) rows.push(this.handle.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.handle.getColumnNames();
  }
  async finalizeAsync() {
    this.handle.free();
    if (this.failed) throw new Error('Error finalizing statement');
  }
}

export const nativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
  async deleteDatabaseAsync() {
    await sqlite.before?.('DELETE FILE');
    if (connections > 0) throw new Error('Unable to delete a database that is open');
    replaceDisk();
  },
  async backupDatabaseAsync(destination, _name, source) {
    await sqlite.before?.('BACKUP');
    // It begins with a transaction, which a file with no sound header refuses.
    destination.handle.exec('PRAGMA schema_version');
    replaceDisk(source.handle.export());
  },
};
