import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { errorMessage, isInDoubt } from '../api/errors';
import { displayToast } from '../utils/toast';

const SERVER = 'server';

/** An error can come from another field's value, as an end date's does from the start date. */
function useRecheckOnChange({ watch, getFieldState, trigger }) {
  useEffect(() => {
    const { unsubscribe } = watch((values, { name: changed }) => {
      const wrong = Object.keys(values).filter((name) => {
        const { error } = getFieldState(name);
        return name !== changed && error && error.type !== SERVER;
      });
      if (wrong.length > 0) trigger(wrong);
    });
    return unsubscribe;
  }, [watch, getFieldState, trigger]);
}

/**
 * react-hook-form, plus `submit` and `submitting`. What `onSubmit` throws is shown beside the
 * fields that the server names, or else by `FormError`. What was typed always stays.
 *
 * The member can leave during a slow save. Then a failure is shown as a toast, and `onSuccess`,
 * which is given what `onSubmit` returned and is the place to navigate, is not called.
 */
export function useSubmitForm({ schema, defaultValues, onSubmit, onSuccess }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const navigation = useNavigation();
  const busy = useRef(false);
  useRecheckOnChange(form);

  function showFailure(error) {
    const named = Object.entries(error.fields ?? {}).filter(([name]) => name in form.getValues());
    named.forEach(([name, message], index) =>
      form.setError(name, { type: SERVER, message }, { shouldFocus: index === 0 }),
    );
    if (named.length === 0) form.setError('root', { message: errorMessage(error) });

    // After a 401 the Sign in screen explains itself.
    if (navigation.isFocused() || error.status === 401) return;
    displayToast(named[0]?.[1] ?? errorMessage(error), {
      tone: 'red',
      title: isInDoubt(error) ? 'That may not have been saved' : 'That was not saved',
    });
  }

  async function submit() {
    // The keyboard's return key can submit while the button is disabled.
    if (busy.current) return;
    busy.current = true;
    await form.handleSubmit(async (values) => {
      try {
        const result = await onSubmit(values);
        if (navigation.isFocused()) onSuccess?.(result);
      } catch (error) {
        showFailure(error);
      }
    })();
    busy.current = false;
  }

  return { ...form, submit, submitting: form.formState.isSubmitting };
}
