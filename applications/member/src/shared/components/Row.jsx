import { Children } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { Card } from './Card';
import { Icon, IconDisc } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function Row({ icon, title, subtitle, value, right, tone, onPress, ...props }) {
  const stacked = useLargeText();
  const shownValue = value != null && (
    <Text weight="semibold" tone="ink" className={stacked ? '' : 'max-w-[55%] text-right'}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !stacked ? <IconDisc name={icon} tone={tone} /> : null}
      <View className="flex-1">
        <Text weight="medium" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {stacked && shownValue}
      </View>
      {!stacked && shownValue}
      {right}
      {onPress && !right ? <Icon name="chevron-right" tone="muted" /> : null}
    </>
  );
  if (!onPress) {
    return (
      <View className={LAYOUT} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${LAYOUT} active:bg-sky-tint`}
      {...props}
    >
      {content}
    </Pressable>
  );
}

export function RowGroup({ children, className }) {
  return (
    <Card padded={false} className={className}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}
