import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import { ApiError, notFound } from '#platform/errors';
import { bearerToken } from '#platform/http/headers';

/** `/metrics` exists only once METRICS_TOKEN is set, and returns only to that token. */
export function serveMetrics(server, { settings, tokens }) {
  if (!settings.metricsToken) {
    server.get('/metrics', () => {
      throw notFound('Metrics are switched off.');
    });
    return;
  }
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.25, 1, 5],
    registers: [registry],
  });

  server.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'other';
    durations.labels(request.method, route, reply.statusCode).observe(reply.elapsedTime / 1000);
    done();
  });

  const expected = tokens.fingerprint(settings.metricsToken);
  server.get('/metrics', async (request, reply) => {
    if (tokens.fingerprint(bearerToken(request) ?? '') !== expected) {
      throw new ApiError(401, 'unauthenticated', 'Send METRICS_TOKEN as a bearer token.');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
