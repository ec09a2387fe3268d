import { Text } from '@shared/components';
import { useFontScale } from '@shared/hooks/useFontScale';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SlideIn } from './SlideIn';

const WIDEST_PAGE = 520;
const MARGINS = 96;
const DIGIT_WIDTH = 0.64;

/** Grows with the phone's text size, but only while it fits: an amount is never cut or broken. */
function useFittingSize(size, text) {
  const room = Math.min(useWindowDimensions().width, WIDEST_PAGE) - MARGINS;
  const wanted = size * Math.min(useFontScale(), 2);
  const fontSize = Math.floor(Math.min(wanted, room / (text.length * DIGIT_WIDTH)));
  return { fontSize, lineHeight: Math.round(fontSize * 1.3) };
}

/** A figure that rises into place when it changes. It never counts through values nobody sent. */
export function Figure({ size = 44, weight = 'bold', testID, children }) {
  const fitting = useFittingSize(size, children);
  const [seen, setSeen] = useState({ value: children, changes: 0 });
  if (seen.value !== children) setSeen({ value: children, changes: seen.changes + 1 });
  const Entrance = seen.changes === 0 ? View : SlideIn;
  return (
    <Entrance key={seen.changes}>
      <Text testID={testID} tone="white" weight={weight} allowFontScaling={false} style={fitting}>
        {children}
      </Text>
    </Entrance>
  );
}

export function LabelledFigure({ label, ...figure }) {
  return (
    <View className="max-w-full grow">
      <Text variant="small" tone="white">
        {label}
      </Text>
      <Figure size={24} weight="semibold" {...figure} />
    </View>
  );
}
