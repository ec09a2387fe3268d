import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { connect } from './sqlite-client.js';

/** A client whose queries run on a thread of its own, since SQLite blocks the one that calls it. */
export function connectOnThread(file) {
  const worker = new Worker(new URL(import.meta.url), { workerData: { sqliteFile: file } });
  const exited = new Promise((resolve) => worker.once('exit', resolve));
  let previous;

  async function send(sql, parameters) {
    worker.postMessage({ sql, parameters });
    const [{ result, error }] = await once(worker, 'message');
    if (error) throw Object.assign(new Error(), error);
    return result;
  }

  return {
    // One at a time, so that each reply belongs to its query. After an error, none is sent.
    query: (sql, parameters) =>
      (previous = Promise.resolve(previous).then(() => send(sql, parameters))),
    async close() {
      worker.postMessage(null);
      await exited;
    },
  };
}

if (workerData?.sqliteFile) {
  let client;
  parentPort.on('message', (message) => {
    if (!message) {
      client?.handle.close();
      return parentPort.close();
    }
    try {
      client ??= connect(workerData.sqliteFile);
      parentPort.postMessage({ result: client.query(message.sql, message.parameters) });
    } catch ({ code, message: text }) {
      parentPort.postMessage({ error: { code, message: text } });
    }
  });
}
