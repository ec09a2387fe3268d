import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { errorMessage } from '../api/errors';

/**
 * react-hook-form, plus `submit` and `submitting`. What `onSubmit` throws is shown beside the
 * fields that the server names, or else by `FormError`. What was typed always stays.
 */
export function useSubmitForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const busy = useRef(false);

  function showServerError(error) {
    const named = Object.entries(error.fields ?? {}).filter(([name]) => name in form.getValues());
    named.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (named.length === 0) form.setError('root', { message: errorMessage(error) });
  }

  async function submit() {
    // The keyboard's return key can submit while the button is disabled.
    if (busy.current) return;
    busy.current = true;
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        showServerError(error);
      }
    })();
    busy.current = false;
  }

  return { ...form, submit, submitting: form.formState.isSubmitting };
}
