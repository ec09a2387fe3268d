import { isDatabaseAway, isDiskFull } from '#platform/database/database';
import { ApiError, invalid, tooLarge } from '#platform/errors';

function explain(error, request) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    const kilobytes = Math.round(request.routeOptions.bodyLimit / 1024);
    return tooLarge(`That is too large. This call takes up to ${kilobytes} kB.`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return invalid(`The request could not be read: ${error.message}.`);
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (isDiskFull(error)) {
    return new ApiError(503, 'storage_full', 'The club cannot save anything just now. Try later.');
  }
  if (isDatabaseAway(error)) {
    return new ApiError(503, 'unavailable', 'The club is unavailable just now. Try again shortly.');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function sendError(error, request, reply) {
  const { status, code, message, fields, retryAfterSeconds } = explain(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(status).type('application/json').send({ error: { code, message, fields } });
}
