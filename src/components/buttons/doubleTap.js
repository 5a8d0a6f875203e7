import { create } from 'zustand';

export const DOUBLE_TAP_MS = 400;
/** Half a target: a thumb drifts this far between two taps, and the next button is further. */
export const SAME_SPOT = 24;

/** The last tap that did something, as `{ x, y, time }`. */
export const useLastTap = create(() => null);

/** Null for a key or a screen reader, which press at no spot. */
function tapOf({ pageX: x, pageY: y, timestamp, timeStamp } = {}) {
  // The event's own time, as the second tap is handled only after the first has been drawn.
  return x || y ? { x, y, time: timestamp ?? timeStamp } : null;
}

export function repeatsLastTap(nativeEvent) {
  const [tap, last] = [tapOf(nativeEvent), useLastTap.getState()];
  if (!tap || !last) return false;
  const soon = Math.abs(tap.time - last.time) < DOUBLE_TAP_MS;
  return soon && Math.hypot(tap.x - last.x, tap.y - last.y) < SAME_SPOT;
}

/**
 * Wraps a tap handler so that it ignores the second half of a double tap, which would otherwise
 * land on whatever the first half brought up.
 */
export const unlessDoubleTap = (onTap) => (event) => {
  if (repeatsLastTap(event?.nativeEvent)) return;
  const tap = tapOf(event?.nativeEvent);
  if (tap) useLastTap.setState(tap);
  onTap();
};
