import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { advisoryLock } from '#platform/database/statement';
import { conflict } from '#platform/errors';
import { forAdmin } from '#platform/http/access';
import { inOneTransaction } from './transaction.js';

const STALE = 'Someone else changed this after you opened it, so nothing was saved.';

const expectedValues = z
  .record(z.string(), z.unknown())
  .optional()
  .describe('Fields as the caller last read them. If one has changed since, the save gets 409.');

/** A field that already holds what this save gives it is no conflict: that is a retry. */
const isStale = ({ expected, changes, before, after }) =>
  Object.entries(expected).some(
    ([name, value]) =>
      !isDeepStrictEqual(before[name], value) &&
      !(name in changes && isDeepStrictEqual(before[name], after[name])),
  );

export const editRoute = (club, { body, response, ...options }, { read, save }) => ({
  ...forAdmin({
    ...options,
    body: body.safeExtend({ expected: expectedValues }),
    response: { 200: response },
  }),
  handler(request) {
    const { expected = {}, ...changes } = request.body;
    request.body = changes;
    return inOneTransaction(club, async (joined, tx) => {
      await advisoryLock(tx, `edit ${request.routeOptions.url}`);
      const before = await read(joined, request);
      const after = await save(joined, request);
      if (isStale({ expected, changes, before, after })) throw conflict('stale_record', STALE);
      request.recordBefore = before;
      return after;
    });
  },
});
