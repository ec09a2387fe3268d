import { registration } from '@pharmacy-club/shared/schemas/account';
import { api } from '@shared/api/client';
import {
  BirthDateField,
  Button,
  CheckboxField,
  DiscardGuard,
  FormError,
  Screen,
} from '@shared/components';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { signInMember } from '@shared/session/member';
import { router } from 'expo-router';
import { View } from 'react-native';
import { EmailField, NameField, NewPasswordField, TaxIdField } from './AccountFields';

const BLANK = { name: '', email: '', password: '', birthDate: '', taxId: '', acceptTerms: false };

export function RegisterScreen() {
  const form = useSubmitForm({
    schema: registration(Date.now),
    defaultValues: BLANK,
    onSubmit: async (details) => signInMember(await api.post('/auth/register', details)),
  });
  return (
    <Screen title="Register" back="/welcome">
      <NameField form={form} next="email" />
      <EmailField form={form} next="password" />
      <NewPasswordField form={form} next="birthDate" />
      <BirthDateField form={form} name="birthDate" label="Date of birth" />
      <TaxIdField form={form} />
      <View>
        <CheckboxField form={form} name="acceptTerms" label="I accept the club's terms" />
        <Button
          label="Read the terms"
          variant="text"
          compact
          className="ml-6 self-start"
          onPress={() => router.push('/terms')}
        />
      </View>
      <FormError form={form} />
      <Button label="Join the club" loading={form.submitting} onPress={form.submit} />
      <DiscardGuard form={form} />
    </Screen>
  );
}
