import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { Pressable } from 'react-native';
import { useShownUnit } from './ShownUnit';

const SteadyButton = memo(function Plain(props) {
  return <Pressable role="button" {...props} />;
});

/** `onPress` gets the shown unit. Without `purpose`, a screen reader reads out the contents. */
export function UnitButton({ onPress, purpose, ...props }) {
  const { unit } = useShownUnit();
  // Read at the press, so that another unit alone does not draw the button again.
  const shown = useRef(unit);
  useLayoutEffect(() => void (shown.current = unit), [unit]);
  const press = useCallback(() => onPress(shown.current), [onPress]);
  return (
    <SteadyButton aria-label={purpose && `${purpose} ${unit.name}`} onPress={press} {...props} />
  );
}
