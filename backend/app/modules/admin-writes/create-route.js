import { forAdmin } from '#platform/http/access';
import { idempotencyHeaders } from '#platform/http/headers';
import { createOnce } from './create-once.js';

export const createRoute = (club, { response, ...options }, create) => ({
  ...forAdmin({
    ...options,
    headers: idempotencyHeaders,
    response: { 200: response, 201: response },
  }),
  async handler(request, reply) {
    const { record, replayed } = await createOnce(club, request, create);
    reply.code(replayed ? 200 : 201);
    return record;
  },
});
