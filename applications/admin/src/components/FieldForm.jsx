import { useRef } from 'react';
import { Button, Form, Row } from 'react-bootstrap';
import { useForm } from 'react-hook-form';
import { changedFields, readForm, toFormValues } from '../fields/form-values.js';
import { useClub } from '../hooks/useClub.js';
import { FormField } from './FormField.jsx';
import { DiscardGuard } from './DiscardGuard.jsx';
import { ErrorNotice } from './Notice.jsx';

/**
 * The one form: an input for each of `fields`, checked by the `schema` that the server uses too.
 * `onSubmit(values, changes)` gets them as the API takes them. The form then starts again from
 * the record that it returns. What it throws is shown, and what was typed stays.
 */
export function FieldForm({ fields, schema, record = {}, action = 'Save', guarded, onSubmit }) {
  const club = useClub();
  const sending = useRef(false);
  const form = useForm({
    defaultValues: toFormValues(fields, record, club),
    resolver: (typed) => readForm(fields, typed, { club, schema }),
  });
  const { defaultValues, errors, isDirty, isSubmitting } = form.formState;

  function showServerError({ message, fields: problems = {} }) {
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
    try {
      const changes = changedFields(fields, values, { typed: form.getValues(), defaultValues });
      form.reset(toFormValues(fields, (await onSubmit(values, changes)) ?? record, club));
    } catch (error) {
      showServerError(error);
    } finally {
      sending.current = false;
    }
  }

  return (
    <Form noValidate onSubmit={form.handleSubmit(send)}>
      <Row className="g-3 mb-4">
        {fields.map((field) => (
          <FormField key={field.name} field={field} control={form.control} />
        ))}
      </Row>
      <ErrorNotice error={errors.root} />
      <Button type="submit" disabled={isSubmitting}>
        {action}
      </Button>
      {guarded && isDirty && <DiscardGuard unless={sending} />}
    </Form>
  );
}
