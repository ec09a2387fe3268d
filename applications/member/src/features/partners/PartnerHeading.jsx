import { Badge, Picture, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { View } from 'react-native';

export function PartnerHeading({ partner }) {
  const stacked = useLargeText();
  return (
    <View className={`gap-3 ${stacked ? '' : 'flex-row items-center'}`}>
      <Picture
        url={partner.logoUrl}
        icon="handshake-outline"
        iconSize={28}
        fit="contain"
        className="h-14 w-14 rounded-xl"
      />
      <View className={`gap-1 ${stacked ? '' : 'flex-1'}`}>
        <Text weight="semibold" tone="ink">
          {partner.name}
        </Text>
        {partner.category ? <Badge label={partner.category} /> : null}
      </View>
    </View>
  );
}
