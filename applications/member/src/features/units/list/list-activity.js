import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** Long enough to cover the gap between a flick and the tap that follows it. */
const SETTLE_MS = 500;
const NEAR_TOP = 120;

/** Returns `value`, or while `frozen` the value from before. */
export function useFrozenValue(value, frozen) {
  const [kept, setKept] = useState(value);
  if (!frozen && kept !== value) setKept(value);
  return frozen ? kept : value;
}

/**
 * A list is `busy` under a finger and just after, when nothing in it may move. It is `scrolledDown`
 * once it has left its top.
 */
export function useListActivity() {
  const [busy, setBusy] = useState(false);
  const [scrolledDown, setScrolledDown] = useState(false);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  const handlers = useMemo(() => {
    let fingerDown = false;
    function noteActivity(down = fingerDown) {
      fingerDown = down;
      clearTimeout(timer.current);
      setBusy(true);
      if (!down) timer.current = setTimeout(() => setBusy(false), SETTLE_MS);
    }
    const press = () => noteActivity(true);
    const release = () => fingerDown && noteActivity(false);
    const ofMouse = (handle) => (event) => event.nativeEvent.pointerType === 'mouse' && handle();
    return {
      touchHandlers: {
        onTouchStart: press,
        onTouchEnd: release,
        onTouchCancel: release,
        onPointerDown: ofMouse(press),
        onPointerUp: ofMouse(release),
        onPointerLeave: ofMouse(release),
      },
      scrollHandlers: {
        // Android cancels the touch once it becomes a drag.
        onScrollBeginDrag() {
          Keyboard.dismiss();
          press();
        },
        onScrollEndDrag: release,
        onScroll({ nativeEvent: { contentOffset } }) {
          setScrolledDown(contentOffset.y > NEAR_TOP);
        },
      },
    };
  }, []);

  return { busy, scrolledDown, ...handlers };
}
