import { SumLine } from '@features/wallet/SumLine';
import { useProgramme } from '@features/wallet/useProgramme';
import { Button, ErrorState, Section, SkeletonList, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { pluralize, formatPoints } from '@shared/utils/format';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmVoucher } from './ConfirmVoucher';
import { Ticket, TicketNote } from './Ticket';
import { describeShortfall, isAtVoucherLimit } from './voucher-rules';
import {
  describeConditions,
  describeDiscountTerms,
  describeWorth,
  titleAddsMeaning,
} from './voucher-text';

function TypeTicket({ type, wallet, onGenerate }) {
  const money = useMoney();
  const conditions = describeConditions(type, money);
  const shortfall = describeShortfall(type, wallet);
  return (
    <Ticket offer={type}>
      {(conditions.length > 0 ? conditions : ['No minimum purchase']).map((condition) => (
        <TicketNote key={condition}>{condition}</TicketNote>
      ))}
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-1 gap-y-1">
        <Text variant="small" weight="bold" tone="blue">
          {formatPoints(type.pointsCost)}
        </Text>
        <Button
          label="Generate"
          aria-label={`Generate ${type.title}`}
          compact
          disabled={Boolean(shortfall) || isAtVoucherLimit(wallet)}
          onPress={onGenerate}
        />
      </View>
      {shortfall && (
        <TicketNote weight="medium" tone="amber">
          {shortfall}
        </TicketNote>
      )}
    </Ticket>
  );
}

function ConfirmType({ type, onClose }) {
  const money = useMoney();
  const programme = useProgramme();
  const { pointsCost, kind, value, validityDays, minPurchase, unitId } = type;
  const terms = { kind, value, validityDays, minPurchase, unitId };
  return (
    <ConfirmVoucher
      title={`Generate “${type.title}”?`}
      order={{ typeId: type.id, pointsCost, terms }}
      confirmLabel={`Spend ${formatPoints(pointsCost)}`}
      onClose={onClose}
      onMade={(voucher) => {
        onClose();
        router.push(`/voucher/${voucher.id}`);
      }}
    >
      {titleAddsMeaning(type) && <SumLine label="You get" value={describeWorth(type, money)} />}
      <SumLine label="Cost" value={formatPoints(pointsCost)} />
      <SumLine label="Valid for" value={pluralize(validityDays, 'day')} />
      <Text variant="small">
        {describeConditions(type, money).map((condition) => `${condition}. `)}
        {describeDiscountTerms(type, programme, money)}
      </Text>
      <Text variant="small">
        Cancel it in time and its unexpired points come back. If it expires unused, the points are
        lost.
      </Text>
    </ConfirmVoucher>
  );
}

export function VoucherTypes({ query, wallet }) {
  const [chosen, setChosen] = useState(null);
  const types = query.data;
  return (
    <Section title="Spend your points">
      {!types && query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {!types && !query.isError && <SkeletonList rows={2} />}
      {types?.length === 0 && (
        <Text tone="muted">No vouchers are on offer for points just now. Look again soon.</Text>
      )}
      {types?.map((type) => (
        <TypeTicket key={type.id} type={type} wallet={wallet} onGenerate={() => setChosen(type)} />
      ))}
      {chosen && <ConfirmType type={chosen} onClose={() => setChosen(null)} />}
    </Section>
  );
}
