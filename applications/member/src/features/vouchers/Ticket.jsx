import { Card, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useMoney } from '@shared/hooks/useMoney';
import { View } from 'react-native';
import { describeValue, titleAddsMeaning } from './voucher-text';

const NOTCH = 'absolute -right-2 h-4 w-4 rounded-full border border-line bg-page';

/** A voucher or a type in a list: its worth on the stub, and the children beside it. */
export function Ticket({ offer, faded = false, children, ...card }) {
  const money = useMoney();
  const stacked = useLargeText();
  const tone = faded ? 'grey' : 'blue';
  return (
    <Card padded={false} className={stacked ? '' : 'flex-row'} {...card}>
      <View
        className={`z-10 min-w-24 items-center justify-center p-3 ${faded ? 'bg-grey-tint' : 'bg-sky-tint'}`}
      >
        <Text variant="heading" role="none" weight="bold" tone={tone}>
          {describeValue(offer, money)}
        </Text>
        <Text variant="caption" tone={tone}>
          {offer.source === 'cashback' ? 'cashback' : 'off'}
        </Text>
        {!stacked && <View className={`${NOTCH} -top-2`} />}
        {!stacked && <View className={`${NOTCH} -bottom-2`} />}
      </View>
      <View className={`gap-0.5 px-4 py-3 ${stacked ? '' : 'flex-1 justify-center'}`}>
        {titleAddsMeaning(offer) && (
          <Text weight="semibold" tone="ink">
            {offer.title}
          </Text>
        )}
        {children}
      </View>
    </Card>
  );
}

export function TicketNote({ tone = 'muted', ...text }) {
  return <Text variant="small" tone={tone} {...text} />;
}
