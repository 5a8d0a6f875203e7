import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** The first jump goes by an estimate. The later ones correct it, once the rows there are drawn. */
const JUMPS_AFTER_MS = [0, 150, 400];

/**
 * Scrolls to the row with `saved.id`, once for each `saved`, when the page is next in front.
 * Returns the list's `onLayout`, as until then it cannot tell what is in view.
 */
export function useReveal(list, rows, saved) {
  const focused = useIsFocused();
  const [laidOut, setLaidOut] = useState(false);
  const revealed = useRef(null);

  const jump = useEffectEvent(() => {
    const index = rows.findIndex(({ id }) => id === saved.id);
    // For the first row the list goes as far up as it can, so that its header shows too.
    const viewPosition = index === 0 ? 1 : 0.5;
    if (index >= 0) list.current.scrollToIndex({ index, viewPosition, animated: false });
  });

  useEffect(() => {
    if (!focused || !laidOut || !saved || revealed.current === saved) return undefined;
    revealed.current = saved;
    const timers = JUMPS_AFTER_MS.map((delay) => setTimeout(() => jump(), delay));
    return () => timers.forEach(clearTimeout);
  }, [focused, laidOut, saved]);

  return () => setLaidOut(true);
}
