import { credentials } from '@pharmacy-club/shared/schemas/account';
import { api } from '@shared/api/client';
import { Button, FormError, Screen, Text } from '@shared/components';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useMember } from '@shared/session/member';
import { renewSession } from '@shared/session/store';
import { goBack } from '@shared/utils/navigation';
import { displayToast } from '@shared/utils/toast';
import { CurrentPasswordField } from './AccountFields';

export function SignInAgainScreen() {
  const { email } = useMember();
  const form = useSubmitForm({
    schema: credentials.pick({ password: true }),
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      // Sent without the token, so that a mistyped password does not end the current sign-in.
      await renewSession(api.post('/auth/sign-in', { email, password }, { anonymous: true }));
      displayToast('You are signed in again.');
    },
    onSuccess: () => goBack(),
  });
  return (
    <Screen title="Sign in again">
      <Text>Enter the password for {email} to stay signed in on this phone.</Text>
      <CurrentPasswordField form={form} last />
      <FormError form={form} />
      <Button label="Sign in" loading={form.submitting} onPress={form.submit} />
    </Screen>
  );
}
