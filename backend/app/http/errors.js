import { isDatabaseAway, isDiskFull } from '#backend/db/database';
import { invalid, Refusal, tooLarge } from './refusal.js';

const MOST_FIELDS_NAMED = 20;

function refusalOf({ issues }) {
  const fields = Object.create(null);
  for (const { path, message } of issues.slice(0, MOST_FIELDS_NAMED)) {
    if (path.length > 0) fields[path.join('.')] ??= message;
  }
  const [{ path, message }] = issues;
  // Our own messages are sentences. The library's need the field's name to make sense.
  const named = message.endsWith('.') ? message : `${path.join('.') || 'body'}: ${message}.`;
  return invalid(named, Object.keys(fields).length > 0 ? fields : undefined);
}

export const validateWithZod =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: refusalOf(error) } : { value: data };
  };

function explain(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const kilobytes = Math.round(request.routeOptions.bodyLimit / 1024);
    return tooLarge(`That is too large. This call takes up to ${kilobytes} kB.`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return invalid(`The request could not be read: ${error.message}.`);
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (isDiskFull(error)) {
    return new Refusal(503, 'storage_full', 'The club cannot save anything just now. Try later.');
  }
  if (isDatabaseAway(error)) {
    return new Refusal(503, 'unavailable', 'The club is unavailable just now. Try again shortly.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function answerError(error, request, reply) {
  const { status, code, message, fields, retryAfterSeconds } = explain(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(status).type('application/json').send({ error: { code, message, fields } });
}
