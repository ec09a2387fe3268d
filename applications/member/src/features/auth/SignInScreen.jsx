import { credentials } from '@pharmacy-club/shared/schemas/account';
import { api } from '@shared/api/client';
import { Button, FormError, Screen } from '@shared/components';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { signInMember } from '@shared/session/member';
import { router } from 'expo-router';
import { View } from 'react-native';
import { EmailField, CurrentPasswordField } from './AccountFields';
import { EndedSessionNotice } from './EndedSessionNotice';
import { RemindersLink } from './RemindersLink';
import { continueWithEmail, useTypedEmail } from './typed-email';

export function SignInScreen() {
  const form = useSubmitForm({
    schema: credentials,
    defaultValues: { email: useTypedEmail.getState().email, password: '' },
    onSubmit: async (typed) => signInMember(await api.post('/auth/sign-in', typed)),
  });

  const open = (route) => () => continueWithEmail(route, form.getValues('email'));

  return (
    <Screen title="Sign in" back="/welcome">
      <EndedSessionNotice />
      <EmailField form={form} next="password" />
      <CurrentPasswordField form={form} last />
      <FormError form={form} />
      <Button label="Sign in" loading={form.submitting} onPress={form.submit} />
      <Button label="Forgot your password?" variant="text" onPress={open('/forgot-password')} />
      <Button label="I already have a card" variant="text" onPress={open('/claim-card')} />
      <View className="mt-auto gap-2">
        <Button
          label="New here? Register"
          variant="outlined"
          onPress={() => router.push('/register')}
        />
        <RemindersLink />
      </View>
    </Screen>
  );
}
