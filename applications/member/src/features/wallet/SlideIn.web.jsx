import { View } from 'react-native';

export const SlideIn = ({ children }) => (
  <View className="motion-safe:web:animate-slide-in">{children}</View>
);
