import { View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { Pressable } from './Pressable';
import { Text } from './Text';

export function Segments({ options, value, onChange, label, className = '' }) {
  const stacked = useLargeText();
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`rounded-xl border border-line bg-white p-1 ${stacked ? '' : 'flex-row'} ${className}`}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 items-center justify-center rounded-lg px-2 active:opacity-70 ${stacked ? '' : 'flex-1'} ${selected ? 'bg-sky-deep' : ''}`}
          >
            <Text variant="small" weight="semibold" tone={selected ? 'white' : 'blue'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
