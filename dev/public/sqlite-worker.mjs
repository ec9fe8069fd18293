// Runs SQLite on the browser's private file system, which only a worker can use synchronously.
import initializeSqlite from './vendor/sqlite/index.mjs';

const poolPromise = initializeSqlite().then((sqlite) =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: 24 }),
);
const databases = new Map();

const operations = {
  open(pool, name) {
    const database = new pool.OpfsSAHPoolDb(`/${name}`);
    // Each page read or written is one slow call into the browser, whatever its size.
    database.exec('pragma page_size = 32768');
    databases.set(name, database);
  },
  query: (pool, name, sql, bind) =>
    databases.get(name).exec({ sql, bind, rowMode: 'array', returnValue: 'resultRows' }),
  close: (pool, name) => databases.get(name).close(),
  delete: (pool, name) => pool.unlink(`/${name}`),
};

self.onmessage = async ({ data: [operation, ...parameters], ports: [port] }) => {
  try {
    const pool = await poolPromise;
    port.postMessage({ result: operations[operation](pool, ...parameters) });
  } catch (error) {
    port.postMessage({ errorMessage: error.message });
  }
};
