/*
 * A field is `{name, label, type, optional?, hint?, width?}`, and its type is
 * `{Input, toForm?(value, club), toApi?(typed, club), show?(value, club)}`.
 * A field's own `toForm(record)` or `show(record, club)` is for what needs more than its value.
 */

/** What a type's `toApi` throws at something that it cannot read. */
export class FieldParseError extends Error {}

function toFormValue({ name, type, toForm }, record, club) {
  if (toForm) return toForm(record);
  return type.toForm ? type.toForm(record[name], club) : String(record[name] ?? '');
}

export const toFormValues = (fields, record, club) =>
  Object.fromEntries(fields.map((field) => [field.name, toFormValue(field, record, club)]));

function toApiValue({ type, optional }, typed, club) {
  if (!optional && (typed === '' || typed === null)) throw new FieldParseError('Fill this in.');
  return type.toApi ? type.toApi(typed, club) : typed;
}

/** Returns what a react-hook-form resolver does: the API's values, and an error for each bad field. */
export function readForm(fields, typed, { club, schema }) {
  const values = {};
  const errors = {};
  for (const field of fields) {
    try {
      values[field.name] = toApiValue(field, typed[field.name], club);
    } catch (error) {
      if (!(error instanceof FieldParseError)) throw error;
      errors[field.name] = { message: error.message };
    }
  }
  for (const { path, message } of schema?.safeParse(values).error?.issues ?? []) {
    errors[path[0]] ??= { message };
  }
  return { values, errors };
}

/** Only these are sent, so that a save never undoes what someone else changed in another field. */
export const changedFields = (fields, values, { typed, defaultValues }) =>
  Object.fromEntries(
    fields
      .filter(({ name }) => JSON.stringify(typed[name]) !== JSON.stringify(defaultValues[name]))
      .map(({ name }) => [name, values[name]]),
  );
