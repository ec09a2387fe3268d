import { palette } from '@pharmacy-club/shared/palette';
import { ActivityIndicator, View } from 'react-native';
import { Card } from './Card';
import { Pulse } from './Pulse';

/** A pulsing block. `className` gives it the size and corners of what it stands for. */
export function Skeleton({ className = '', style }) {
  return (
    <View aria-hidden className={`overflow-hidden ${className}`} style={style}>
      <Pulse />
    </View>
  );
}

export function SkeletonList({ rows = 4, className = '' }) {
  return (
    <View className={`gap-3 ${className}`}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row items-center gap-3">
          <Skeleton className="h-12 w-12 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/4 rounded" />
            <Skeleton className="h-3 w-1/2 rounded" />
          </View>
        </Card>
      ))}
    </View>
  );
}

export function Spinner({ className = 'p-6' }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className={className}>
      <ActivityIndicator aria-hidden size="large" color={palette.skyDeep} />
    </View>
  );
}
