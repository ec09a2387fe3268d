import { ReadyAtTill } from '@features/vouchers/ReadyAtTill';
import { UseCashbackButton } from '@features/vouchers/UseCashbackButton';
import { ClubPanel } from '@features/wallet/ClubPanel';
import { describeEarning } from '@features/wallet/programme-text';
import { ScanPanel } from '@features/wallet/ScanPanel';
import { useProgramme } from '@features/wallet/useProgramme';
import { Card, Notice, Screen, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useMoney } from '@shared/hooks/useMoney';
import { useMember } from '@shared/session/member';

const inFours = (digits) => digits.replace(/\d{4}(?=\d)/g, '$& ');

export function CardScreen() {
  const { name, memberNumber, taxId } = useMember();
  const club = useProgramme();
  const largeText = useLargeText();
  const earning = describeEarning(club, useMoney());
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
      <ReadyAtTill variant="outlined" />
      <UseCashbackButton withAmount />
      <Notice icon="barcode-scan" title="Show this before you pay">
        {earning && `${earning} `}
        The card works without a connection.{taxId && ' No phone? Give your tax ID instead.'}
      </Notice>
    </Screen>
  );
}
