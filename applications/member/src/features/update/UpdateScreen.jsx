import { Button, EmptyState, Screen } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';
import { useSignedIn } from '@shared/session/store';
import { APP_VERSION } from '@shared/utils/app-version';
import { router } from 'expo-router';
import { updateAction } from './update-action';

export function UpdateScreen() {
  const { name, minAppVersion } = useClub();
  const signedIn = useSignedIn();
  return (
    <Screen title={name} back={false}>
      <EmptyState
        icon="cellphone-arrow-down"
        title="Please update"
        message={`You have version ${APP_VERSION} of the app, and the club now needs ${minAppVersion} or later. Your balance is safe, and your reminders carry on.`}
        action={updateAction}
      />
      {signedIn && (
        <Button
          label="My card"
          icon="barcode"
          variant="outlined"
          onPress={() => router.push('/card')}
        />
      )}
      <Button
        label="Reminders"
        icon="bell-outline"
        variant="outlined"
        onPress={() => router.dismissTo('/reminders')}
      />
      <Button label="Contact us" variant="text" onPress={() => router.push('/contact')} />
    </Screen>
  );
}
