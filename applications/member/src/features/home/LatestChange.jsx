import { useClubDates } from '@features/wallet/useClubDates';
import { describeLatestChange } from '@features/wallet/wallet-text';
import { Icon, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useNow } from '@shared/hooks/useNow';
import { View } from 'react-native';

function Line({ icon, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} tone="white" />
      <Text variant="small" weight="medium" tone="white" className="shrink">
        {children}
      </Text>
    </View>
  );
}

const iconFor = ({ cashback, points }) =>
  (Number(cashback) || points) > 0 ? 'trending-up' : 'trending-down';

export function LatestChange({ wallet: { latestChange } }) {
  const money = useMoney();
  const dates = useClubDates();
  const now = useNow();
  // A wallet that an older app saved does not say.
  if (latestChange === undefined) return null;
  if (!latestChange) return <Line icon="barcode-scan">Show your card to start earning</Line>;
  const lines = describeLatestChange(latestChange, money, dates.recentDay(latestChange.date, now));
  return (
    <View testID="latest-change" className="gap-0.5">
      {latestChange.movements.map((movement, index) => (
        <Line key={movement.reason} icon={iconFor(movement)}>
          {lines[index]}
        </Line>
      ))}
    </View>
  );
}
