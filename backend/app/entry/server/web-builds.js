import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { notFound } from '#platform/errors';

const applications = path.join(import.meta.dirname, '../../../../applications');

export const WEB_BUILDS = {
  member: path.join(applications, 'member/dist'),
  admin: path.join(applications, 'admin/dist'),
};

const HASHED_NAME = /[.-][\w-]{8,}\.\w+(\.(br|gz))?$/;

const contentSecurityPolicy = {
  directives: {
    // A product's picture may be on the chain's own website.
    imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
    connectSrc: ["'self'"],
    // The demo is served over plain HTTP.
    upgradeInsecureRequests: null,
  },
};

async function singlePageApp(scope, { root }) {
  await scope.register(helmet, { contentSecurityPolicy });
  await scope.register(fastifyStatic, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  scope.get('/', (request, reply) => reply.sendFile('index.html'));
  scope.setNotFoundHandler((request, reply) => {
    const isPage = /^(GET|HEAD)$/.test(request.method) && !path.extname(request.url.split('?')[0]);
    if (!isPage) throw notFound('There is no such file.');
    return reply.sendFile('index.html');
  });
}

export async function serveWebBuilds(server, { member, admin }) {
  for (const [prefix, root] of [
    ['/admin', admin],
    ['', member],
  ]) {
    if (existsSync(path.join(root, 'index.html'))) {
      await server.register(singlePageApp, { prefix, root });
    } else {
      server.log.warn(`The web build for ${prefix || '/'} is absent, so only the API is served`);
      server.register(async (scope) => scope.setNotFoundHandler(throwMissingBuild), { prefix });
    }
  }
}

function throwMissingBuild() {
  throw notFound('This server has no web build. The API is under /api/v1.');
}
