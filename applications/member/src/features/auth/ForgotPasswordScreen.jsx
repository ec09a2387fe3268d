import { passwordReset, resetCodeRequest } from '@pharmacy-club/shared/schemas/account';
import { api } from '@shared/api/client';
import { Button, FormError, Notice, Screen, Text, TextField } from '@shared/components';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { signInMember } from '@shared/session/member';
import { displayToast } from '@shared/utils/toast';
import { useState } from 'react';
import { EmailField, NewPasswordField } from './AccountFields';
import { useResetEmail } from './reset-email';

function AskForCode({ onAsked }) {
  const form = useSubmitForm({
    schema: resetCodeRequest,
    defaultValues: useResetEmail.getState(),
    async onSubmit({ email }) {
      const { delivery } = await api.post('/auth/password-reset-codes', { email });
      useResetEmail.setState({ email });
      onAsked(delivery);
    },
  });
  return (
    <>
      <Text>Enter the e-mail address of your account. A code lets you choose a new password.</Text>
      <EmailField form={form} last />
      <FormError form={form} />
      <Button label="Continue" loading={form.submitting} onPress={form.submit} />
    </>
  );
}

function ChoosePassword({ delivery, onRestart }) {
  const { email } = useResetEmail();
  const form = useSubmitForm({
    schema: passwordReset,
    defaultValues: { email, code: '', password: '' },
    async onSubmit(reset) {
      await signInMember(await api.post('/auth/password-resets', reset));
      displayToast('Your password is changed.');
    },
  });
  return (
    <>
      {delivery === 'email' ? (
        <Notice icon="email-outline" title="Check your e-mail">
          If {email} has an account, a code is on its way.
        </Notice>
      ) : (
        <Notice icon="storefront-outline" title="Ask at any unit for a code">
          This club sends no e-mail. Staff can give you a code for {email}.
        </Notice>
      )}
      <TextField
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        next="password"
      />
      <NewPasswordField form={form} label="New password" last />
      <FormError form={form} />
      <Button label="Save and sign in" loading={form.submitting} onPress={form.submit} />
      <Button label="Start again" variant="text" onPress={onRestart} />
    </>
  );
}

export function ForgotPasswordScreen() {
  const [delivery, setDelivery] = useState(null);
  return (
    <Screen title="Reset your password" back="/sign-in">
      {delivery ? (
        <ChoosePassword delivery={delivery} onRestart={() => setDelivery(null)} />
      ) : (
        <AskForCode onAsked={setDelivery} />
      )}
    </Screen>
  );
}
