import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@shared/hooks/useFontScale';
import { useHeld } from './list-activity';

// The least that they take: a card's padding, its three lines of text, and the filter above it.
const [CARD_PADDING, CARD_TEXT, FILTER] = [72, 64, 72];
/** Beyond this, phones enlarge text by less than their font scale says. */
const SURE_FONT_SCALE = 1.5;

export const useShortestCard = () =>
  CARD_PADDING + CARD_TEXT * Math.min(useFontScale(), SURE_FONT_SCALE);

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
