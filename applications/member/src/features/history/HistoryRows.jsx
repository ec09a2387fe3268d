import { SumLine } from '@features/wallet/SumLine';
import { Badge, Card, Text } from '@shared/components';

import { useMoney } from '@shared/hooks/useMoney';
import { formatDay, formatTimestamp, formatPoints } from '@shared/utils/format';
import { router } from 'expo-router';

const RETURNED = { part: 'Partly returned', whole: 'Returned' };

export function ReturnedBadge({ purchase }) {
  const label = RETURNED[purchase.returned];
  return label ? <Badge label={label} tone="amber" icon="keyboard-return" /> : null;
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
  const { id, unitName, date, total, cashbackEarned, pointsEarned } = purchase;
  return (
    <HistoryRow title={unitName} value={money(total)} href={`/purchase/${id}`}>
      <Text variant="small" tone="muted">
        {formatTimestamp(date)}
      </Text>
      <Text variant="small" weight="medium" tone="green">
        Earned {money(cashbackEarned)} and {formatPoints(pointsEarned)}
      </Text>
      <ReturnedBadge purchase={purchase} />
    </HistoryRow>
  );
}

export function EntryRow({ item: entry }) {
  const money = useMoney();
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
        {formatDay(createdAt)}
      </Text>
    </HistoryRow>
  );
}
