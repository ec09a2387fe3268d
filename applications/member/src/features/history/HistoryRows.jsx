import { SumLine } from '@features/wallet/SumLine';
import { useClubDates } from '@features/wallet/useClubDates';
import { Badge, Card, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatPoints } from '@shared/utils/format';
import { router } from 'expo-router';
import { describeKept } from './purchase-text';

const RETURNED = { part: 'Partly returned', whole: 'Returned' };

export function ReturnedBadge({ purchase }) {
  const money = useMoney();
  const { returned, refunded } = purchase;
  if (!RETURNED[returned]) return null;
  const label = `${RETURNED[returned]}${Number(refunded) > 0 ? `, ${money(refunded)} refunded` : ''}`;
  return <Badge label={label} tone="amber" icon="keyboard-return" />;
}

function HistoryRow({ title, value, tone, href, children }) {
  return (
    <Card className="mb-2 gap-0.5 py-3" onPress={href ? () => router.push(href) : undefined}>
      <SumLine label={title} value={value} tone={tone} strong />
      {children}
    </Card>
  );
}

export function PurchaseRow({ item: purchase }) {
  const money = useMoney();
  const dates = useClubDates();
  const { id, unitName, date, total, returned } = purchase;
  return (
    <HistoryRow title={unitName} value={money(total)} href={`/purchase/${id}`}>
      <Text variant="small" tone="muted">
        {dates.timestamp(date)}
      </Text>
      <Text variant="small" weight="medium" tone={returned === 'whole' ? 'muted' : 'green'}>
        {describeKept(purchase, money)}
      </Text>
      <ReturnedBadge purchase={purchase} />
    </HistoryRow>
  );
}

export function EntryRow({ item: entry }) {
  const money = useMoney();
  const dates = useClubDates();
  const { wallet, amount, description, note, createdAt, purchaseId, voucherId } = entry;
  const gained = Number(amount) > 0;
  const size = wallet === 'points' ? formatPoints(Number(amount)) : money(amount);
  return (
    <HistoryRow
      title={description}
      value={gained ? `+${size}` : size}
      tone={gained ? 'green' : 'ink'}
      href={purchaseId ? `/purchase/${purchaseId}` : voucherId && `/voucher/${voucherId}`}
    >
      {note && !description.includes(note) ? <Text variant="small">{note}</Text> : null}
      <Text variant="small" tone="muted">
        {dates.day(createdAt)}
      </Text>
    </HistoryRow>
  );
}
