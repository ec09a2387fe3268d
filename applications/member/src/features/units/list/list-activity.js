import { useEffect, useMemo, useRef, useState } from 'react';

/** Long enough to cover the gap between a flick and the tap that follows it. */
const SETTLE_MS = 500;
const NEAR_TOP = 120;

/** `value`, except that while `held` it stays what it was. */
export function useHeld(value, held) {
  const [kept, setKept] = useState(value);
  if (!held && kept !== value) setKept(value);
  return held ? kept : value;
}

/** Tells when a list is in use, so that nothing moves under a finger, and when it has left its top. */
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
        onScrollBeginDrag: press,
        onScrollEndDrag: release,
        onScroll: ({ nativeEvent }) => setScrolledDown(nativeEvent.contentOffset.y > NEAR_TOP),
      },
    };
  }, []);

  return { busy, scrolledDown, ...handlers };
}
