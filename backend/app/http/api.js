import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { adminAccountRoutes } from '#backend/accounts/admin-routes';
import { accountRoutes } from '#backend/accounts/routes';
import { backOfficeRoutes } from '#backend/back-office/routes';
import { campaignRoutes } from '#backend/campaigns/routes';
import { catalogueRoutes } from '#backend/catalogue/routes';
import { clubRoutes } from '#backend/club/routes';
import { favouriteRoutes } from '#backend/favourites/routes';
import { imageRoutes } from '#backend/images/routes';
import { ledgerRoutes } from '#backend/ledger/routes';
import { liveRoutes } from '#backend/live/routes';
import { partnerRoutes } from '#backend/partners/routes';
import { purchaseRoutes } from '#backend/purchases/routes';
import { searchRoutes } from '#backend/search/routes';
import { stockRoutes } from '#backend/stock/routes';
import { tillRoutes } from '#backend/till/routes';
import { unitRoutes } from '#backend/units/routes';
import { voucherRoutes } from '#backend/vouchers/routes';
import { forAnyone } from './access.js';
import { guardRoutes } from './guard.js';
import { notFound } from './refusal.js';

export const API_PREFIX = '/api/v1';

const DOMAINS = [
  // First, because it records what the administrators' routes of every other domain change.
  backOfficeRoutes,
  clubRoutes,
  accountRoutes,
  adminAccountRoutes,
  unitRoutes,
  catalogueRoutes,
  searchRoutes,
  stockRoutes,
  favouriteRoutes,
  ledgerRoutes,
  voucherRoutes,
  purchaseRoutes,
  tillRoutes,
  liveRoutes,
  campaignRoutes,
  partnerRoutes,
  imageRoutes,
];

const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

const openapi = {
  openapi: '3.1.0',
  info: { title: 'Pharmacy Club API', version: '1' },
  components: {
    securitySchemes: {
      member: bearer("A member's token"),
      till: bearer("A till's key"),
      admin: bearer("An administrator's token"),
    },
  },
};

function refuseUnknownCall() {
  throw notFound('There is no such call.');
}

export async function serveApi(api, { club }) {
  // Callers prove who they are with a header, never a cookie, so any origin may ask.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: 86_400,
  });
  await api.register(swagger, { openapi, stripBasePath: false, transform: jsonSchemaTransform });
  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  api.setNotFoundHandler(refuseUnknownCall);

  guardRoutes(api, club);
  for (const addRoutes of DOMAINS) await addRoutes(api, club);
  api.get('/openapi.json', forAnyone({ hide: true, response: { 200: z.looseObject({}) } }), () =>
    api.swagger(),
  );
  // Or the member app, which has a page for any address, would answer a mistyped call with 200.
  api.get('/*', forAnyone({ hide: true }), refuseUnknownCall);
}
