import { ClubPanel } from '@features/wallet/ClubPanel';
import { Figure } from '@features/wallet/Figure';
import { describeCashbackUse } from '@features/wallet/programme-text';
import { ScanPanel } from '@features/wallet/ScanPanel';
import { SumLine } from '@features/wallet/SumLine';
import { useClubDates } from '@features/wallet/useClubDates';
import { useProgramme } from '@features/wallet/useProgramme';
import { refreshWalletAndDetails } from '@features/wallet/wallet-query';
import { isZero } from '@features/wallet/wallet-text';
import { palette } from '@pharmacy-club/shared/palette';
import { Badge, Button, Card, IconDisc, QueryView, Screen, Text } from '@shared/components';
import { useAnnouncement } from '@shared/hooks/useAnnouncement';
import { useMoney } from '@shared/hooks/useMoney';
import { useNow } from '@shared/hooks/useNow';
import { formatDay, formatTimestamp, formatPoints } from '@shared/utils/format';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { CancelVoucher } from './CancelVoucher';
import { describeEnd } from './voucher-outcome';
import { useVoucher } from './voucher-queries';
import {
  describeDiscountTerms,
  describeTimeLeft,
  describeValue,
  endsSoon,
  titleAddsMeaning,
} from './voucher-text';

const FADED = [palette.muted, palette.text];

function Countdown({ expiresAt }) {
  const queryClient = useQueryClient();
  const now = useNow();
  // The phone's clock may be wrong, so it is the server that says whether the voucher has expired.
  useEffect(() => {
    if (now >= Date.parse(expiresAt)) refreshWalletAndDetails(queryClient);
  }, [now, expiresAt, queryClient]);
  return (
    <View className="mt-2 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge
        large
        icon="timer-outline"
        tone={endsSoon(expiresAt, now) ? 'amber' : 'green'}
        label={describeTimeLeft(expiresAt, now)}
      />
      <Text variant="small" tone="white">
        Until {formatDay(expiresAt)}
      </Text>
    </View>
  );
}

function Ending({ label, explanation, outcome, tone, icon }) {
  return (
    <View role="status" className="items-center gap-1 bg-white p-6">
      <IconDisc name={icon} tone={tone} size={64} />
      <Text variant="title" tone={tone} className="text-center">
        {label}
      </Text>
      <Text className="text-center">{explanation}</Text>
      {outcome ? <Text className="mt-2 text-center">{outcome}</Text> : null}
    </View>
  );
}

function Terms({ voucher }) {
  const money = useMoney();
  const programme = useProgramme();
  const { status, source, code, minPurchase, unitName, expiresAt, pointsCost } = voucher;
  return (
    <Card className="gap-3">
      {status === 'active' ? (
        <SumLine label="Valid until" value={formatTimestamp(expiresAt)} />
      ) : (
        <SumLine label="Code" value={code} />
      )}
      <SumLine label="Minimum purchase" value={isZero(minPurchase) ? 'None' : money(minPurchase)} />
      <SumLine label="Where" value={unitName ? `Only at ${unitName}` : 'Any of our units'} />
      {source === 'points' && <SumLine label="Cost" value={formatPoints(pointsCost)} />}
      {status === 'active' && (
        <Text variant="small" tone="muted">
          {source === 'points'
            ? `One points voucher for each purchase. ${describeDiscountTerms(voucher, programme, money)}`
            : `Whatever your purchase does not need goes back to your balance. ${describeCashbackUse(programme)}`}
        </Text>
      )}
    </Card>
  );
}

function Voucher({ voucher }) {
  const money = useMoney();
  const dates = useClubDates();
  const value = describeValue(voucher, money);
  const active = voucher.status === 'active';
  const ending = active ? null : describeEnd(voucher, money, dates);
  const [seenActive] = useState(active);
  useAnnouncement(seenActive && ending && `Voucher ${ending.label.toLowerCase()}`);

  return (
    <>
      <Card padded={false} className="rounded-3xl">
        <ClubPanel colors={active ? undefined : FADED} className="p-5">
          <Text weight="medium" tone="white">
            {voucher.source === 'cashback' || titleAddsMeaning(voucher)
              ? voucher.title
              : 'Points voucher'}
          </Text>
          <Figure>{voucher.source === 'points' ? `${value} off` : value}</Figure>
          {active && <Countdown expiresAt={voucher.expiresAt} />}
        </ClubPanel>
        {active ? <ScanPanel value={voucher.code} label="Voucher code" /> : <Ending {...ending} />}
      </Card>
      <Terms voucher={voucher} />
      {active && <CancelVoucher voucher={voucher} />}
      {voucher.purchaseId && (
        <Button
          label="See the purchase"
          variant="outlined"
          onPress={() => router.push(`/purchase/${voucher.purchaseId}`)}
        />
      )}
    </>
  );
}

export function VoucherScreen() {
  const queryClient = useQueryClient();
  const query = useVoucher(useLocalSearchParams().id);
  return (
    <Screen title="Voucher" back="/vouchers" onRefresh={() => refreshWalletAndDetails(queryClient)}>
      <QueryView query={query}>{(voucher) => <Voucher voucher={voucher} />}</QueryView>
    </Screen>
  );
}
