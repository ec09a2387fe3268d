import { Card, Notice, Screen, Text } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useMoney } from '@shared/hooks/useMoney';
import { useMember } from '@shared/session/member';
import { ClubPanel } from './ClubPanel';
import { ScanPanel } from './ScanPanel';
import { describeRates } from './wallet-text';

const inFours = (digits) => digits.replace(/\d{4}(?=\d)/g, '$& ');

export function CardScreen() {
  const { name, memberNumber, taxId } = useMember();
  const club = useClub();
  const largeText = useLargeText();
  const rates = describeRates(club, useMoney());
  return (
    <Screen title="Member card">
      <Card padded={false} className="rounded-3xl">
        <ClubPanel className="min-h-32 justify-between gap-4 p-5">
          <Text weight="medium" tone="white">
            {club.name}
          </Text>
          <Text
            variant={largeText ? 'body' : 'title'}
            weight="semibold"
            tone="white"
            numberOfLines={2}
          >
            {name}
          </Text>
        </ClubPanel>
        <ScanPanel value={memberNumber} printed={inFours(memberNumber)} label="Member number" />
      </Card>
      <Notice icon="barcode-scan" title="Show this before you pay">
        {rates && `You earn ${rates}. `}
        The card works without a connection.{taxId && ' No phone? Give your tax ID instead.'}
      </Notice>
    </Screen>
  );
}
