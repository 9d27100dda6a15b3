const { parentPort, workerData } = require('node:worker_threads');
const Database = require('better-sqlite3-multiple-ciphers');

/** A synchronous connection. Plain JavaScript, so that a worker thread can load this file. */
function openSqlite(path, hexKey) {
  const database = new Database(path);
  // These settings write the file format of SQLCipher 4, which the phone uses.
  database.pragma("cipher = 'sqlcipher'");
  database.pragma('legacy = 4');
  database.pragma(`key = "x'${hexKey}'"`);
  const statements = new Map();
  return {
    execute(sql, params = []) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      // A pragma takes effect when it is prepared.
      if (!sql.startsWith('PRAGMA')) {
        statements.set(sql, statement);
      }
      if (statement.reader) {
        return statement.raw().all(...params);
      }
      statement.run(...params);
      return [];
    },
    close: () => void database.close(),
  };
}

if (require.main === module) {
  const connection = openSqlite(workerData.path, workerData.hexKey);
  parentPort.on('message', ({ method, args }) => {
    try {
      parentPort.postMessage({ result: connection[method](...args) });
    } catch ({ message, code }) {
      parentPort.postMessage({ error: { message, code } });
    }
  });
}

module.exports = { openSqlite };
