/*
 * A field is `{name, label, type, optional?, hint?, width?}`, and its type is
 * `{Input, toForm?(value, club), toApi?(typed, club), show?(value, club)}`.
 * `dependsOn` names the other fields that give a field its meaning.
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

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Only these are sent, so that a save never undoes what someone else changed in another field. */
export const changedFields = (fields, typed, untouched) =>
  fields.filter(({ name }) => !same(typed[name], untouched[name]));

/** What the changed fields held when the form was filled, which the server checks that they still do. */
export const expectedValues = (changed, record) =>
  Object.fromEntries(
    changed
      .flatMap(({ name, dependsOn = [] }) => [name, ...dependsOn])
      .map((name) => [name, record[name]]),
  );

const isRowOfInputs = (value) => Array.isArray(value) && typeof value[0] === 'string';

function keepTypedValue(typed, from, to) {
  if (same(typed, from)) return to;
  // Each day of a week is its own input.
  if ([typed, from, to].every((value) => isRowOfInputs(value) && value.length === typed.length)) {
    return typed.map((part, index) => keepTypedValue(part, from[index], to[index]));
  }
  return typed;
}

/** The form values `to`, except where what is `typed` differs from the values `from`. */
export const keepTyped = (typed, from, to) =>
  Object.fromEntries(
    Object.keys(to).map((name) => [name, keepTypedValue(typed[name], from[name], to[name])]),
  );
