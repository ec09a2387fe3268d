import {
  passwordReset,
  readableEmail,
  resetCodeRequest,
} from '@pharmacy-club/shared/schemas/account';
import { toAsciiDigits } from '@pharmacy-club/shared/text';
import { api } from '@shared/api/client';
import { Button, FormError, Notice, Text, TextField } from '@shared/components';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { signInMember } from '@shared/session/member';
import { displayToast } from '@shared/utils/toast';
import { useState } from 'react';
import { EmailField, NewPasswordField } from './AccountFields';
import { useTermsVersion } from './terms-query';
import { TermsField } from './TermsField';
import { useTypedEmail } from './typed-email';
import { useSignInRecovery } from './useSignInRecovery';

const NOTICES = {
  email: (email) => ({
    icon: 'email-outline',
    title: 'Check your e-mail',
    children: `If ${email} has an account, a code is on its way.`,
  }),
  staff: (email) => ({
    icon: 'storefront-outline',
    title: 'Ask at any unit for a code',
    children: `This club sends no e-mail. Staff can give you a code for ${email}.`,
  }),
  held: (email) => ({ children: `Enter the code that you were given for ${email}.` }),
};

function AskForCode({ intro, onAsked }) {
  const proceed = (email, delivery) => {
    useTypedEmail.setState({ email: readableEmail(email) });
    onAsked(delivery);
  };
  const form = useSubmitForm({
    schema: resetCodeRequest,
    defaultValues: useTypedEmail.getState(),
    async onSubmit({ email }) {
      proceed(email, (await api.post('/auth/password-reset-codes', { email })).delivery);
    },
  });
  return (
    <>
      <Text>{intro}</Text>
      <EmailField form={form} last />
      <FormError form={form} />
      <Button label="Continue" loading={form.submitting} onPress={form.submit} />
      <Button
        label="I have a code"
        variant="outlined"
        onPress={() => form.handleSubmit(({ email }) => proceed(email, 'held'))()}
      />
    </>
  );
}

function ChoosePassword({ claiming, delivery, onRestart }) {
  const { email } = useTypedEmail();
  const termsVersion = useTermsVersion();
  const recover = useSignInRecovery();
  // An imported member may also come by "Forgot your password?". The server then asks for consent.
  const [needsConsent, setNeedsConsent] = useState(claiming);
  const form = useSubmitForm({
    schema: passwordReset,
    defaultValues: { email, code: '', password: '', acceptTerms: false },
    async onSubmit(typed) {
      const reset = { ...typed, code: toAsciiDigits(typed.code), termsVersion };
      try {
        await signInMember(await recover(api.post('/auth/password-resets', reset), reset));
      } catch (error) {
        if (error.fields?.acceptTerms) setNeedsConsent(true);
        throw error;
      }
      displayToast(needsConsent ? 'Your card is now in the app.' : 'Your password is changed.');
    },
  });
  return (
    <>
      <Notice {...NOTICES[delivery](email)} />
      <TextField
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        next="password"
      />
      <NewPasswordField form={form} label="New password" last />
      {needsConsent && <TermsField form={form} />}
      <FormError form={form} />
      <Button label="Save and sign in" loading={form.submitting} onPress={form.submit} />
      <Button label="Start again" variant="text" onPress={onRestart} />
    </>
  );
}

/** The two steps that reset a password, or with `claiming`, give an imported account its first. */
export function PasswordByCode({ intro, claiming = false }) {
  const [delivery, setDelivery] = useState(null);
  if (!delivery) return <AskForCode intro={intro} onAsked={setDelivery} />;
  return (
    <ChoosePassword claiming={claiming} delivery={delivery} onRestart={() => setDelivery(null)} />
  );
}
