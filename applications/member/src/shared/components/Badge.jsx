import { View } from 'react-native';
import { toneTints } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'blue', icon, large = false, className = '' }) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-0.5 ${toneTints[tone]} ${className}`}
    >
      {icon ? <Icon name={icon} size={large ? 16 : 14} tone={tone} /> : null}
      <Text variant={large ? 'small' : 'caption'} weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
