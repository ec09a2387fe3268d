import { forAdmin } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { addTillKey, getTillKeys, revokeTillKey } from './keys.js';
import { presentTillKey } from './present.js';
import { newTillKey, newTillKeyResponse, tillKeyResponse, tillKeysQuery } from './schemas.js';

const describeKey = ({ result }) => ({ label: result.unitName, details: { label: result.label } });

export function tillKeyRoutes(api, club) {
  api.get(
    '/admin/till-keys',
    forAdmin({
      roles: ['owner'],
      summary: 'Till keys, revoked ones too, newest first',
      querystring: tillKeysQuery,
      response: { 200: pageResponse(tillKeyResponse) },
    }),
    ({ query }) => getTillKeys(club, query),
  );

  api.post(
    '/admin/till-keys',
    forAdmin({
      roles: ['owner'],
      summary: 'Make a key for a till. Only this response shows it.',
      change: { resource: 'till-keys', action: 'Created a till key', describe: describeKey },
      body: newTillKey,
      response: { 201: newTillKeyResponse },
    }),
    async ({ body }, reply) => {
      const key = await addTillKey(club, body.unitId, body.label);
      reply.code(201);
      return presentTillKey(key);
    },
  );

  api.post(
    '/admin/till-keys/:id/revoke',
    forAdmin({
      roles: ['owner'],
      summary: 'Revoke a till key',
      change: {
        resource: 'till-keys',
        action: 'Revoked a till key',
        describe: describeKey,
        madeChange: ({ before }) => !before.wasRevoked,
      },
      params: idParams,
      response: { 200: tillKeyResponse },
    }),
    async (request) => {
      const { wasRevoked, ...key } = await revokeTillKey(club, request.params.id);
      request.recordBefore = { wasRevoked };
      return presentTillKey(key);
    },
  );
}
