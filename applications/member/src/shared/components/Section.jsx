import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

export function Section({ title, action, children, className = '' }) {
  return (
    <View className={`gap-2 ${className}`}>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {action && <Button variant="text" compact className="-mx-4" {...action} />}
      </View>
      {children}
    </View>
  );
}
