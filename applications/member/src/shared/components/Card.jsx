import { View } from 'react-native';
import { Pressable } from './Pressable';

export function Card({ onPress, padded = true, className = '', ...props }) {
  const look = `overflow-hidden rounded-2xl border border-line bg-card ${padded ? 'p-4' : ''} ${className}`;
  if (!onPress) return <View className={look} {...props} />;
  return (
    <Pressable role="button" onPress={onPress} className={`${look} active:opacity-70`} {...props} />
  );
}
