import { View } from 'react-native';

// A browser animates by itself, which spares it 765 kB of Reanimated.
export const Pulse = () => <View className="flex-1 bg-line motion-safe:web:animate-pulse" />;
