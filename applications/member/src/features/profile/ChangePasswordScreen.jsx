import { NewPasswordField, CurrentPasswordField } from '@features/auth/AccountFields';
import { useSignInRecovery } from '@features/auth/useSignInRecovery';
import { passwordChange } from '@pharmacy-club/shared/schemas/account';
import { api } from '@shared/api/client';
import { Button, FormError, OfflineNotice, Screen, Text } from '@shared/components';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useMember } from '@shared/session/member';
import { renewSession } from '@shared/session/store';
import { goBack } from '@shared/utils/navigation';
import { displayToast } from '@shared/utils/toast';

export function ChangePasswordScreen() {
  const { email } = useMember();
  const recover = useSignInRecovery();
  const form = useSubmitForm({
    schema: passwordChange,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(change) {
      const call = api.put('/me/password', change);
      await renewSession(recover(call, { email, password: change.password }), 'password');
      displayToast('Your password is changed.');
    },
    onSuccess: () => goBack('/profile'),
  });
  return (
    <Screen title="Change password" back="/profile">
      <OfflineNotice>Changing your password needs a connection.</OfflineNotice>
      <Text>You stay signed in here. Every other device is signed out.</Text>
      <CurrentPasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        next="password"
      />
      <NewPasswordField form={form} label="New password" last />
      <FormError form={form} />
      <Button label="Save" loading={form.submitting} onPress={form.submit} />
    </Screen>
  );
}
