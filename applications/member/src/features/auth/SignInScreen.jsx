import { credentials } from '@pharmacy-club/shared/schemas/account';
import { api } from '@shared/api/client';
import { Button, FormError, Notice, Screen } from '@shared/components';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { signInMember } from '@shared/session/member';
import { useSession } from '@shared/session/store';
import { router } from 'expo-router';
import { View } from 'react-native';
import { EmailField, CurrentPasswordField } from './AccountFields';
import { useResetEmail } from './reset-email';
import { RemindersLink } from './RemindersLink';

export function SignInScreen() {
  const rejected = useSession((session) => session.endedBy === 'rejected');
  const form = useSubmitForm({
    schema: credentials,
    defaultValues: { email: '', password: '' },
    onSubmit: async (typed) => signInMember(await api.post('/auth/sign-in', typed)),
  });

  function forgetPassword() {
    useResetEmail.setState({ email: form.getValues('email') });
    router.push('/forgot-password');
  }

  return (
    <Screen title="Sign in" back="/welcome">
      {rejected && (
        <Notice title="Please sign in again">
          Your sign-in on this phone has ended. Your reminders carry on.
        </Notice>
      )}
      <EmailField form={form} next="password" />
      <CurrentPasswordField form={form} last />
      <FormError form={form} />
      <Button label="Sign in" loading={form.submitting} onPress={form.submit} />
      <Button label="Forgot your password?" variant="text" onPress={forgetPassword} />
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
