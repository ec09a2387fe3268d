import { Screen } from '@shared/components';
import { PasswordByCode } from './PasswordByCode';

export function ForgotPasswordScreen() {
  return (
    <Screen title="Reset your password" back="/sign-in">
      <PasswordByCode intro="Enter the e-mail address of your account. A code lets you choose a new password." />
    </Screen>
  );
}
