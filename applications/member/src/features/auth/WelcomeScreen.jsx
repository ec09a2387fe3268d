import { describeCashbackOffer } from '@features/wallet/programme-text';
import { ClubLogo } from '@features/club/ClubLogo';
import { palette } from '@pharmacy-club/shared/palette';
import { Button, Gradient, IconDisc, Text } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';
import { router } from 'expo-router';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RemindersLink } from './RemindersLink';
import { WelcomeArt } from './WelcomeArt';

const listBenefits = (programme) => [
  { icon: 'cash-refund', text: describeCashbackOffer(programme) },
  ...(programme.pointsPerUnit === 0
    ? []
    : [{ icon: 'ticket-percent-outline', text: 'Points that become vouchers' }]),
  { icon: 'pill', text: 'Stock checks and dose reminders' },
];

export function WelcomeScreen() {
  const club = useClub();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ScrollView role="main" className="bg-white" contentContainerClassName="grow">
      <Gradient
        colors={[palette.sky, palette.skyLight]}
        className="grow justify-center gap-3 px-6 pb-10"
        style={{ paddingTop: insets.top + 20 }}
      >
        <ClubLogo fallback={<WelcomeArt height={Math.min(Math.max(height - 620, 96), 220)} />} />
        <View className="gap-1">
          <Text variant="title" weight="bold" aria-level={1} className="text-center">
            {club.name}
          </Text>
          <Text tone="ink" className="text-center">
            Free to join. Your shopping pays you back.
          </Text>
        </View>
      </Gradient>
      <View
        className="-mt-6 gap-3 rounded-t-3xl bg-white px-6 pt-6"
        style={{ paddingBottom: insets.bottom + 8 }}
      >
        {listBenefits(club).map(({ icon, text }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <IconDisc name={icon} />
            <Text className="flex-1">{text}</Text>
          </View>
        ))}
        <Button label="Register" className="mt-3" onPress={() => router.push('/register')} />
        <Button label="Sign in" variant="outlined" onPress={() => router.push('/sign-in')} />
        <View>
          <Button
            label="I already have a card"
            variant="text"
            icon="card-account-details-outline"
            compact
            onPress={() => router.push('/claim-card')}
          />
          <RemindersLink />
        </View>
      </View>
    </ScrollView>
  );
}
