const { TestEnvironment } = require('jest-environment-node');

// Emscripten reads its options from this global. The default heap of 16 MB cannot grow.
globalThis.Module = { TOTAL_MEMORY: 256 * 1024 * 1024 };
const { Database } = require('sqlite-floor');
delete globalThis.Module;

/**
 * Provides `openFloorDatabase()`, and closes its databases after each test file.
 * `sqlite-floor` is asm.js, which V8 cannot link inside Jest's sandbox. Here it
 * is linked, and compiled once per worker instead of once per file.
 */
module.exports = class SqliteEnvironment extends TestEnvironment {
  databases = [];

  async setup() {
    await super.setup();
    this.global.openFloorDatabase = () => {
      const database = new Database();
      this.databases.push(database);
      return database;
    };
  }

  async teardown() {
    await super.teardown();
    this.databases.forEach(database => database.close());
  }
};
