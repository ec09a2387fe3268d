import { invalid } from '#platform/errors';

const MAX_FIELDS_NAMED = 20;

function toValidationError({ issues }) {
  const fields = Object.create(null);
  for (const { path, message } of issues.slice(0, MAX_FIELDS_NAMED)) {
    if (path.length > 0) fields[path.join('.')] ??= message;
  }
  const [{ path, message }] = issues;
  // Our own messages are sentences. The library's need the field's name to make sense.
  const named = message.endsWith('.') ? message : `${path.join('.') || 'body'}: ${message}.`;
  return invalid(named, Object.keys(fields).length > 0 ? fields : undefined);
}

// How clients write "not given". In a PATCH, null clears a field, and must not pass for that.
const LEFT_OUT = { 'GET querystring': '', 'HEAD querystring': '', 'POST body': null };

function without(blank, input) {
  if (typeof input !== 'object' || !input || !Object.values(input).includes(blank)) return input;
  return Object.fromEntries(Object.entries(input).filter(([, value]) => value !== blank));
}

export function validateWithZod({ schema, method, httpPart }) {
  const blank = LEFT_OUT[`${method} ${httpPart}`];
  return (input) => {
    const { data, error } = schema.safeParse(blank === undefined ? input : without(blank, input));
    return error ? { error: toValidationError(error) } : { value: data };
  };
}

/** A call without a body, such as cancelling a voucher, may name any type: curl and axios say form. */
export function readBodiesAsJson(server) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  const refuse = (request, body, done) =>
    done(invalid('Send the body as JSON, with Content-Type: application/json.'));

  server.removeAllContentTypeParsers();
  for (const [type, parse] of Object.entries({ 'application/json': parseJson, '*': refuse })) {
    server.addContentTypeParser(type, { parseAs: 'string' }, (request, body, done) =>
      body === '' ? done(null, undefined) : parse(request, body, done),
    );
  }
}
