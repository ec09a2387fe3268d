import { forAdmin } from '#backend/http/access';
import { idParams, pageAnswer, toPage } from '#backend/http/paging';
import { addTillKey, revokeTillKey } from './keys.js';
import { presentTillKey } from './present.js';
import { listKeys } from './repository.js';
import { newTillKey, newTillKeyAnswer, tillKeyAnswer, tillKeysQuery } from './schemas.js';

export function tillKeyRoutes(api, club) {
  api.get(
    '/admin/till-keys',
    forAdmin({
      summary: 'Till keys, revoked ones too, newest first',
      querystring: tillKeysQuery,
      response: { 200: pageAnswer(tillKeyAnswer) },
    }),
    async ({ query }) => {
      const keys = await listKeys(club.db.read, query);
      return toPage(keys, query.limit, ({ createdAt, id }) => [createdAt, id], presentTillKey);
    },
  );

  api.post(
    '/admin/till-keys',
    forAdmin({
      summary: 'Make a key for a till. Only this answer shows it.',
      body: newTillKey,
      response: { 201: newTillKeyAnswer },
    }),
    async ({ body }, reply) => {
      const key = await addTillKey(club, body.unitId, body.label);
      reply.code(201);
      return presentTillKey(key);
    },
  );

  api.post(
    '/admin/till-keys/:id/revoke',
    forAdmin({ summary: 'Revoke a till key', params: idParams, response: { 200: tillKeyAnswer } }),
    async ({ params }) => presentTillKey(await revokeTillKey(club, params.id)),
  );
}
