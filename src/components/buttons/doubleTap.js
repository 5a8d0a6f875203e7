const DOUBLE_TAP_MS = 400;
/** Half a target: a thumb drifts this far between two taps, and the next button is further. */
const SAME_SPOT = 24;

let last = { time: -Infinity };

/**
 * Wraps a tap handler so that it ignores the second half of a double tap, which would otherwise
 * land on whatever the first half brought up. A key or a screen reader presses at no spot.
 */
export const unlessDoubleTap = (onTap) => (event) => {
  // The event's own time, as the second tap is handled only after the first has been drawn.
  const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
  if (x || y) {
    const time = timestamp ?? timeStamp;
    const soon = Math.abs(time - last.time) < DOUBLE_TAP_MS;
    if (soon && Math.hypot(x - last.x, y - last.y) < SAME_SPOT) return;
    last = { x, y, time };
  }
  onTap();
};
