import { isDeepStrictEqual } from 'node:util';

const pick = (object, names) => Object.fromEntries(names.map((name) => [name, object[name]]));

export const keepFields =
  (...names) =>
  ({ result }) => ({ details: pick(result, names) });

const labelOf = (record) => record.name ?? record.title ?? record.email;

const changedNames = ({ body, before, result }) =>
  Object.keys(body).filter((name) => !isDeepStrictEqual(before[name], result[name]));

export const recordAdded = (resource, noun) => ({
  resource,
  action: `Added a ${noun}`,
  // A replay gets 200.
  madeChange: ({ status }) => status === 201,
  describe: ({ body, result }) => ({
    label: labelOf(result),
    details: pick(result, Object.keys(body)),
  }),
});

export const fieldsChanged = (resource, action) => ({
  resource,
  action,
  madeChange: (call) => changedNames(call).length > 0,
  describe: (call) => ({
    label: labelOf(call.result),
    details: pick(call.result, changedNames(call)),
    before: pick(call.before, changedNames(call)),
  }),
});

export const recordChanged = (resource, noun) => fieldsChanged(resource, `Changed a ${noun}`);
