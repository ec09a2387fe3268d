/** Nobody sees a new control, and decides to tap it, in less time than this. */
const REACTION_MS = 500;
/** Less than the space between the middles of two neighbouring controls. */
const SAME_PLACE_POINTS = 30;

let previous = null;

/** Null for a press from a keyboard or a screen reader, which has no place on the screen. */
function touchOf(event) {
  const { pageX, pageY, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  if (pageX === undefined || detail === 0) return null;
  // The event's own time, since drawing a new screen can hold a tap back for long.
  return { x: pageX, y: pageY, time: timestamp ?? timeStamp };
}

/**
 * Whether a press was meant for something else: it is where the last one was, but another control
 * has only just taken that place. `control` names the control, and `shownForMs` is its age.
 */
export function isStrayTap(event, control, shownForMs) {
  const touch = touchOf(event);
  const stray =
    touch !== null &&
    previous !== null &&
    previous.control !== control &&
    Math.hypot(touch.x - previous.x, touch.y - previous.y) < SAME_PLACE_POINTS &&
    Math.min(touch.time - previous.time, Math.abs(shownForMs)) < REACTION_MS;
  if (!stray) previous = touch && { ...touch, control };
  return stray;
}
