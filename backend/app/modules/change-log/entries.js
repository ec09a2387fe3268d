const pick = (object, names) => Object.fromEntries(names.map((name) => [name, object[name]]));

export const keepFields =
  (...names) =>
  ({ result }) => ({ details: pick(result, names) });

/** The fields that the call named, with the values that the record then had. */
const describeSavedFields = ({ body, result }) => ({
  label: result.name ?? result.title,
  details: pick(result, Object.keys(body)),
});

export const recordAdded = (resource, noun) => ({
  resource,
  action: `Added a ${noun}`,
  describe: describeSavedFields,
});

export const recordChanged = (resource, noun) => ({
  resource,
  action: `Changed a ${noun}`,
  describe: describeSavedFields,
});
