import { Screen } from '@shared/components';
import { PasswordByCode } from './PasswordByCode';

export function ClaimCardScreen() {
  return (
    <Screen title="I already have a card" back="/welcome">
      <PasswordByCode
        claiming
        intro="Your card and its balance come with you. Enter the e-mail address that the club has for you, and a code lets you choose a password. If it has none, or an old one, ask at any unit."
      />
    </Screen>
  );
}
