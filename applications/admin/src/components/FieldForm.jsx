import { useRef, useState } from 'react';
import { Button, Form, Row } from 'react-bootstrap';
import { flushSync } from 'react-dom';
import { useForm } from 'react-hook-form';
import {
  changedFields,
  expectedValues,
  keepTyped,
  readForm,
  toFormValues,
} from '../fields/form-values.js';
import { useClub } from '../hooks/useClub.js';
import { FormField } from './FormField.jsx';
import { DiscardGuard } from './DiscardGuard.jsx';
import { ErrorNotice } from './Notice.jsx';
import { StaleSaveNotice } from './StaleSaveNotice.jsx';

/**
 * The one form: an input for each of `fields`, checked by the `schema` that the server uses too.
 * `onSubmit(values, changes, expected)` gets them as the API takes them. The form then starts again
 * from the record that it returns. What it throws is shown, and what was typed stays.
 */
export function FieldForm({
  fields,
  schema,
  record,
  action = 'Save',
  guarded,
  onSubmit,
  onCancel,
}) {
  const club = useClub();
  const sending = useRef(false);
  const startedFrom = useRef(record ?? {});
  const [stale, setStale] = useState(null);
  // A form without a record is emptied or left once it is sent, so it takes no typing meanwhile.
  const [locked, setLocked] = useState(false);
  const form = useForm({
    defaultValues: toFormValues(fields, record ?? {}, club),
    resolver: (typed) => readForm(fields, typed, { club, schema }),
  });
  const { defaultValues, errors, isDirty, isSubmitting } = form.formState;

  /** Whatever has been typed since the form held `since` stays. */
  function startFrom(next, since) {
    const typed = form.getValues();
    const values = toFormValues(fields, next, club);
    startedFrom.current = next;
    form.reset(values);
    form.reset(keepTyped(typed, since, values), { keepDefaultValues: true });
    return values;
  }

  function showServerError({ message, fields: problems = {}, latest }) {
    if (latest) {
      const theirs = changedFields(fields, startFrom(latest, defaultValues), defaultValues);
      if (theirs.length > 0) return setStale({ fields: theirs, record: latest });
    }
    const named = Object.entries(problems)
      .map(([path, problem]) => [path.split('.')[0], problem])
      .filter(([name]) => name in defaultValues);
    named.forEach(([name, problem], index) =>
      form.setError(name, { message: problem }, { shouldFocus: index === 0 }),
    );
    if (named.length === 0) form.setError('root', { message });
  }

  async function send(values) {
    if (sending.current) return;
    sending.current = true;
    setStale(null);
    setLocked(!record);
    const sent = structuredClone(form.getValues());
    const changed = changedFields(fields, sent, defaultValues);
    const changes = Object.fromEntries(changed.map(({ name }) => [name, values[name]]));
    try {
      const saved = await onSubmit(values, changes, expectedValues(changed, startedFrom.current));
      startFrom(saved ?? record ?? {}, sent);
    } catch (error) {
      // At once, since a locked field cannot take the focus.
      flushSync(() => setLocked(false));
      showServerError(error);
    } finally {
      sending.current = false;
      setLocked(false);
    }
  }

  return (
    <Form noValidate onSubmit={form.handleSubmit(send)}>
      <Row className={`g-3 mb-4 ${locked ? 'opacity-50' : ''}`} inert={locked}>
        {fields.map((field) => (
          <FormField key={field.name} field={field} control={form.control} />
        ))}
      </Row>
      {stale && <StaleSaveNotice {...stale} />}
      <ErrorNotice error={errors.root} />
      <Button type="submit" disabled={isSubmitting}>
        {action}
      </Button>
      {onCancel && (
        <Button variant="outline-primary" className="ms-2" onClick={onCancel}>
          Cancel
        </Button>
      )}
      {guarded && isDirty && <DiscardGuard unless={sending} />}
    </Form>
  );
}
