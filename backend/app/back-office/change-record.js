import { newId } from '#backend/db/ids';
import { toInstant } from '#backend/http/answers';
import { toPage } from '#backend/http/paging';
import { CHANGE_KINDS } from './change-kinds.js';
import { completeChange, deleteChange, insertChange, listChanges } from './change-repository.js';

/**
 * An entry is written before the call runs, and completed or withdrawn before it is answered. If the
 * server stops in between, the entry stays unconfirmed: no change is ever made without one.
 */
function hooksFor({ db, clock }, resource, { action, keep, madeChange = () => true }) {
  const entries = new WeakMap();

  async function open(request) {
    const { admin, params } = request;
    const entry = { id: newId(), adminId: admin.id, action, resource, recordId: params.id };
    await db.write((tx) => insertChange(tx, { ...entry, createdAt: clock.now() }));
    entries.set(request, entry.id);
  }

  function settle(tx, id, { body, params }, { status, answer }) {
    if (status >= 400 || !madeChange({ status, answer })) return deleteChange(tx, id);
    const recordId = params.id ?? answer?.id;
    return completeChange(tx, id, { recordId, details: {}, ...keep?.({ body, answer }) });
  }

  async function close(request, { statusCode: status }, payload) {
    const id = entries.get(request);
    // After a failure on our side, nobody knows whether the change was made.
    if (!id || status >= 500) return;
    await db
      .write((tx) => settle(tx, id, request, { status, answer: payload && JSON.parse(payload) }))
      // The change itself stands, so its answer still goes out.
      .catch((err) => request.log.error({ err }, 'A recorded change was left unconfirmed'));
  }

  return { open, close };
}

/** Records every administrator's call that changes something, whichever domain adds it later. */
export function recordChanges(api, club) {
  api.addHook('onRoute', (route) => {
    if (route.config?.access !== 'admin' || ['GET', 'HEAD'].includes(route.method)) return;
    const path = route.url.slice(api.prefix.length);
    const kind = CHANGE_KINDS[`${route.method} ${path}`] ?? { action: route.schema.summary };
    const { open, close } = hooksFor(club, path.split('/')[2], kind);
    route.preHandler = [route.preHandler ?? [], open].flat();
    route.onSend = [route.onSend ?? [], close].flat();
  });
}

const present = ({ adminId, details, createdAt, ...change }) => ({
  ...change,
  confirmed: details !== null,
  details: JSON.parse(details) ?? {},
  createdAt: toInstant(createdAt),
});

export const showChanges = async ({ db }, page) =>
  toPage(await listChanges(db.read, page), page.limit, ({ id }) => id, present);
