import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@shared/hooks/useFontScale';
import { useHeld } from './list-activity';

// Less than they ever take: a card's padding, its three lines of text, and the filter above it.
const [CARD_PADDING, CARD_TEXT, FILTER] = [64, 64, 56];

export const useShortestCard = () => CARD_PADDING + CARD_TEXT * useFontScale();

/**
 * How many cards fill a list. `measure` is the list's `onLayout`.
 * The number stays as it is while `held`.
 */
export function useScreenful(held) {
  const [height, setHeight] = useState(useWindowDimensions().height);
  const measure = useCallback(({ nativeEvent: { layout } }) => {
    // A screen behind another may have no height.
    if (layout.height > 0) setHeight(layout.height);
  }, []);
  const count = Math.max(1, Math.ceil((height - FILTER) / useShortestCard()));
  return { screenful: useHeld(count, held), measure };
}
