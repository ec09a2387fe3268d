import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** Long enough to cover the gap between a flick and the tap that follows it. */
const SETTLE_MS = 500;
const NEAR_TOP = 120;

/** `value`, except that while `held` it stays what it was. */
export function useHeld(value, held) {
  const [kept, setKept] = useState(value);
  if (!held && kept !== value) setKept(value);
  return held ? kept : value;
}

/**
 * A list is `busy` under a finger and just after, when nothing in it may move. It is `browsing` from
 * the first touch or scroll until `stopBrowsing`, and `scrolledDown` once it has left its top.
 */
export function useListActivity() {
  const [busy, setBusy] = useState(false);
  const [scrolledDown, setScrolledDown] = useState(false);
  const [browsing, setBrowsing] = useState(false);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  const handlers = useMemo(() => {
    let fingerDown = false;
    function noteActivity(down = fingerDown) {
      fingerDown = down;
      clearTimeout(timer.current);
      setBusy(true);
      setBrowsing(true);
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
          // A screen reader or a wheel scrolls without a touch.
          if (contentOffset.y > 0) setBrowsing(true);
        },
      },
      stopBrowsing: () => setBrowsing(false),
    };
  }, []);

  return { busy, scrolledDown, browsing, ...handlers };
}
