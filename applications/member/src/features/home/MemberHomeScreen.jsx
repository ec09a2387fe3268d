import { HomeCampaigns } from '@features/campaigns/HomeCampaigns';
import { BackInStock } from '@features/products/watches/BackInStock';
import { NextDose } from '@features/reminders/NextDose';
import { HomeUnitCard } from '@features/units/HomeUnitCard';
import { useWallet } from '@features/wallet/wallet-query';
import { givenName } from '@pharmacy-club/shared/given-name';
import { Deferred, StaleDataNotice, Screen, SearchField, Section, Text } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useNow } from '@shared/hooks/useNow';
import { useMember } from '@shared/session/member';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { BalanceCard } from './BalanceCard';
import { Shortcuts } from './Shortcuts';
import { HeldInVouchers, NextExpiry, WalletNotices } from './WalletNotes';

function Greeting({ name }) {
  const variant = useLargeText() ? 'body' : 'title';
  const hour = new Date(useNow()).getHours();
  const partOfDay = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  return (
    <Text variant={variant} role="heading" weight="medium" tone="text" numberOfLines={2}>
      Good {partOfDay},{' '}
      <Text variant={variant} role="none" weight="bold" tone="blue">
        {givenName(name)}
      </Text>
    </Text>
  );
}

export function MemberHomeScreen() {
  const queryClient = useQueryClient();
  const clubName = useClub((club) => club.name);
  const { name, homeUnit } = useMember();
  const query = useWallet();
  const wallet = query.data;
  const largeText = useLargeText();
  return (
    <Screen
      tab
      title={clubName}
      search={
        <SearchField
          label="Search medicines and products"
          placeholder={largeText ? 'Search' : 'Search medicines and products'}
          onPress={() => router.navigate('/search?focus=1')}
        />
      }
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <Greeting name={name} />
      <StaleDataNotice query={query} />
      <BalanceCard query={query} />
      <Deferred>
        {wallet && <WalletNotices wallet={wallet} />}
        <Shortcuts />
        <NextDose />
        <BackInStock />
        <HeldInVouchers />
        <NextExpiry expiry={wallet?.nextExpiry} />
        <Section title="Your home unit" className="mt-2">
          <HomeUnitCard unit={homeUnit} />
        </Section>
        <HomeCampaigns />
      </Deferred>
    </Screen>
  );
}
