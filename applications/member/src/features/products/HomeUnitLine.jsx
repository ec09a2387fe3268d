import { displayNameOf } from '@features/units/unit-text';
import { Icon, Text } from '@shared/components';
import { useMember } from '@shared/session/member';
import { View } from 'react-native';

/** Names the unit that the badges on the cards speak of. */
export function HomeUnitLine() {
  const unit = useMember()?.homeUnit;
  if (!unit) return null;
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon name="store-outline" size={18} tone="muted" />
      <Text variant="small" tone="muted" className="flex-1">
        Stock at{' '}
        <Text variant="small" weight="semibold" tone="ink">
          {displayNameOf(unit)}
        </Text>
      </Text>
    </View>
  );
}
