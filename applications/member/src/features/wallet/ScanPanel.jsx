import { Text } from '@shared/components';
import { View } from 'react-native';
import { Barcode } from './Barcode';
import { useTillScreen } from './useTillScreen';

// Already twice the body size. Any larger and the code would break across lines.
const CODE = { fontSize: 32, lineHeight: 44, letterSpacing: 1, color: 'black' };

/** What the cashier scans or types. The screen stays bright and awake while it shows. */
export function ScanPanel({ value, label, printed = value }) {
  useTillScreen();
  return (
    <View className="items-center bg-white pb-4 pt-6">
      <Barcode value={value} label={label} />
      <Text
        aria-hidden
        selectable
        weight="semibold"
        allowFontScaling={false}
        className="mt-3 text-center"
        style={CODE}
      >
        {printed}
      </Text>
      <Text aria-hidden variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}
