import fc from 'fast-check';

/** Every operation of an OpenAPI document, with the role that may call it. */
export const operationsOf = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path: path.replace('/api/v1', ''),
      role: Object.keys(operation.security[0] ?? {})[0] ?? 'anyone',
    })),
  );

const BY_FORMAT = { date: '1950-03-10', 'date-time': new Date().toISOString() };

/** A value that fits `schema`. `known` gives real ones by field name, so that calls get far. */
function exampleOf(schema, name, known) {
  if (name in known) return known[name];
  const choice = schema.anyOf ?? schema.oneOf;
  if (choice) return exampleOf(choice[0], name, known);
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  const [type] = [schema.type].flat();
  if (type === 'object') {
    const fields = Object.entries(schema.properties ?? {});
    return Object.fromEntries(fields.map(([key, field]) => [key, exampleOf(field, key, known)]));
  }
  if (type === 'array') return [exampleOf(schema.items ?? {}, name.replace(/s$/, ''), known)];
  if (type === 'boolean') return true;
  return type === 'string' ? (BY_FORMAT[schema.format] ?? '10') : 1;
}

export function plausibleRequest({ parameters = [], requestBody }, known) {
  const examples = (place) =>
    Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === place)
        .map(({ name, schema }) => [name, exampleOf(schema, name, known)]),
    );
  const schema = requestBody?.content['application/json']?.schema;
  return {
    params: examples('path'),
    query: examples('query'),
    body: schema && exampleOf(schema, '', known),
  };
}

export function addressOf(path, { params, query }) {
  const asText = (value) =>
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]) => [name, asText(value)]));
  return `${path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(asText(params[name])))}?${search}`;
}

const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

const AWKWARD = [
  undefined,
  null,
  true,
  '',
  ' ',
  '\0',
  'a\ud800',
  'x'.repeat(3000),
  '%_\\',
  `' or 1=1 --"`,
  '<b>x</b>',
  '__proto__',
  'constructor',
  '1e2',
  '999999999999.99',
  '0000-00-00',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  0,
  -1,
  0.005,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  [],
  [null],
  {},
  cursorOf('\0'),
  cursorOf([1e300, '\0']),
  cursorOf(['\0', '\0']),
  cursorOf([0.5, 'a']),
  cursorOf(1e300),
];

function* placesIn(value, trail) {
  yield trail;
  if (typeof value !== 'object' || value === null) return;
  for (const key of Object.keys(value)) yield* placesIn(value[key], [...trail, key]);
}

function replaced(request, trail, value) {
  const copy = structuredClone(request);
  trail.slice(0, -1).reduce((part, key) => part[key], copy)[trail.at(-1)] = value;
  return copy;
}

/** `request` with one part at a time replaced by each awkward value, and by some generated ones. */
export function* spoiledRequests(request) {
  const trails = [
    ...['params', 'query'].flatMap((part) => Object.keys(request[part]).map((key) => [part, key])),
    ...(request.body ? placesIn(request.body, ['body']) : []),
  ];
  for (const [seed, trail] of trails.entries()) {
    const generated = fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed, numRuns: 4 });
    for (const value of [...AWKWARD, ...generated]) yield replaced(request, trail, value);
  }
}
