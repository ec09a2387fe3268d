import { palette } from '@pharmacy-club/shared/palette';
import { QueryView, Screen } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';
import { useUpdateRequired } from '@shared/hooks/useUpdateRequired';
import { useRequiredRoute } from '@shared/session/required-route';
import { useMemberQuery } from '@shared/session/member';
import { useSignedIn } from '@shared/session/store';
import { Stack } from 'expo-router';

const SIGNED_OUT = ['welcome', 'register', 'sign-in', 'forgot-password', 'claim-card'];
// These stay open in an app that is too old for the rest.
const AT_THE_TILL = ['card', 'voucher/[id]'];
const SIGNED_IN = [
  'choose-unit',
  'units/index',
  'units/[id]',
  'profile/index',
  'profile/details',
  'profile/password',
  'profile/sign-in-again',
  'profile/delete',
  'balance',
  'use-cashback',
  'history',
  'purchase/[id]',
];
const WITH_HOME_UNIT = [
  'product/[id]',
  'favourites',
  'scan',
  'campaigns/index',
  'campaigns/[id]',
  'partners/index',
  'partners/[id]',
];

const OPTIONS = { headerShown: false, contentStyle: { backgroundColor: palette.page } };

const screens = (names) => names.map((name) => <Stack.Screen key={name} name={name} />);

/** A closed screen leaves the history, and gives way to the tabs, which lead to sign-in or Choose unit. */
export function GuardedStack() {
  const signedIn = useSignedIn();
  const member = useMemberQuery();
  const requiredRoute = useRequiredRoute();
  const outdated = useUpdateRequired();
  const clubName = useClub((club) => club.name);

  if (signedIn && !member.data) {
    return (
      <Screen title={clubName} back={false}>
        <QueryView query={member} />
      </Screen>
    );
  }
  return (
    <Stack screenOptions={OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={!signedIn && !outdated}>{screens(SIGNED_OUT)}</Stack.Protected>
      <Stack.Protected guard={outdated}>{screens(['update'])}</Stack.Protected>
      <Stack.Protected guard={signedIn}>{screens(AT_THE_TILL)}</Stack.Protected>
      <Stack.Protected guard={signedIn && !outdated}>{screens(SIGNED_IN)}</Stack.Protected>
      <Stack.Protected guard={!requiredRoute}>{screens(WITH_HOME_UNIT)}</Stack.Protected>
    </Stack>
  );
}
