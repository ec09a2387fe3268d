import { Icon, Text } from '@shared/components';
import { View } from 'react-native';

export function PrescriptionLabel({ variant = 'caption' }) {
  return (
    <View className="max-w-full flex-row items-center gap-0.5">
      <Icon name="prescription" size={variant === 'caption' ? 14 : 20} tone="red" />
      <Text variant={variant} weight="medium" tone="red" className="shrink tracking-[-0.3px]">
        Prescription required
      </Text>
    </View>
  );
}
