import { registration } from '@pharmacy-club/shared/schemas/account';
import { api } from '@shared/api/client';
import { BirthDateField, Button, DiscardGuard, FormError, Screen } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { signInMember } from '@shared/session/member';
import { useState } from 'react';
import { EmailField, NameField, NewPasswordField, TaxIdField, useTaxIdName } from './AccountFields';
import { useTermsVersion } from './terms-query';
import { TermsField } from './TermsField';
import { continueWithEmail } from './typed-email';
import { useSignInRecovery } from './useSignInRecovery';

const BLANK = { name: '', email: '', password: '', birthDate: '', taxId: '', acceptTerms: false };

const SIGN_IN = { label: 'Sign in instead', route: '/sign-in' };
const CLAIM = { label: 'I already have a card', route: '/claim-card' };
const WAYS_IN = { email_taken: SIGN_IN, tax_id_taken: SIGN_IN, account_unclaimed: CLAIM };

export function RegisterScreen() {
  const taxIdRequired = useClub((club) => club.taxIdRequired);
  const taxIdName = useTaxIdName();
  const termsVersion = useTermsVersion();
  const recover = useSignInRecovery();
  const [rejection, setRejection] = useState(null);
  const form = useSubmitForm({
    schema: registration(Date.now, { taxIdRequired, taxIdName }),
    defaultValues: BLANK,
    async onSubmit(details) {
      try {
        const call = api.post('/auth/register', { ...details, termsVersion });
        await signInMember(await recover(call, details));
      } catch (error) {
        setRejection(error);
        throw error;
      }
    },
  });

  /** Under a field that already belongs to an account, the way into that account. */
  function wayInUnder(field) {
    const way =
      rejection?.fields?.[field] && form.formState.errors[field] && WAYS_IN[rejection.code];
    if (!way) return null;
    const open = () => continueWithEmail(way.route, form.getValues('email'));
    return <Button label={way.label} variant="outlined" onPress={open} />;
  }

  return (
    <Screen title="Register" back="/welcome">
      <NameField form={form} next="email" />
      <EmailField form={form} next="password" />
      {wayInUnder('email')}
      <NewPasswordField form={form} next="birthDate" />
      <BirthDateField form={form} name="birthDate" label="Date of birth" />
      <TaxIdField form={form} />
      {wayInUnder('taxId')}
      <TermsField form={form} />
      <FormError form={form} />
      <Button label="Join the club" loading={form.submitting} onPress={form.submit} />
      <DiscardGuard form={form} />
    </Screen>
  );
}
