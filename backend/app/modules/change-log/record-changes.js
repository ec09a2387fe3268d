import { newId } from '#platform/database/ids';
import { completeChange, deleteChange, insertChange } from './repository.js';

/**
 * An entry is written before the call runs, and completed or withdrawn before the response is sent.
 * If the server stops in between, the entry stays unconfirmed: no change is ever made without one.
 */
function hooksFor({ db, clock }, route) {
  const { resource, action, describe, madeChange = () => true } = route.config.change;
  const entryIds = new WeakMap();
  const results = new WeakMap();

  async function preHandler(request) {
    const { admin, params } = request;
    const entry = { id: newId(), adminId: admin.id, action, resource, recordId: params.id };
    await db.write((tx) => insertChange(tx, { ...entry, createdAt: clock.now() }));
    entryIds.set(request, entry.id);
  }

  async function preSerialization(request, reply, result) {
    results.set(request, result);
    return result;
  }

  function settle(tx, id, request, status) {
    const { body, params, query, recordBefore: before } = request;
    const call = { body, status, before, result: results.get(request) };
    if (status >= 400 || !madeChange(call)) return deleteChange(tx, id);
    const recordId = params.id ?? call.result?.id;
    const label = route.config.isUpload ? query.fileName : undefined;
    return completeChange(tx, id, { recordId, label, details: {}, ...describe?.(call) });
  }

  async function onSend(request, { statusCode: status }) {
    const id = entryIds.get(request);
    // After a failure on our side, nobody knows whether the change was made.
    if (!id || status >= 500) return;
    await db
      .write((tx) => settle(tx, id, request, status))
      // The change itself stands, so its response still goes out.
      .catch((err) => request.log.error({ err }, 'A recorded change was left unconfirmed'));
  }

  return { preHandler, preSerialization, onSend };
}

export function recordChanges(api, club) {
  api.decorateRequest('recordBefore', null);
  api.addHook('onRoute', (route) => {
    if (route.config?.access !== 'admin' || ['GET', 'HEAD'].includes(route.method)) return;
    if (!route.config.change) {
      throw new Error(`${route.method} ${route.url} has no line for the record of changes.`);
    }
    for (const [name, hook] of Object.entries(hooksFor(club, route))) {
      route[name] = [route[name] ?? [], hook].flat();
    }
  });
}
