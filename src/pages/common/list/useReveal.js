import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** The first jump goes by an estimate. The later ones correct it, once the rows there are drawn. */
const JUMPS_AFTER_MS = [0, 150, 400];

/** Scrolls to the row with `saved.id`, once for each `saved`, when the page is next in front. */
export function useReveal(list, rows, saved) {
  const focused = useIsFocused();
  const revealed = useRef(null);

  useEffect(() => {
    if (!focused || !saved || revealed.current === saved) return undefined;
    const index = rows.findIndex(({ id }) => id === saved.id);
    if (index < 0) return undefined;

    function jump() {
      revealed.current = saved;
      // The first row shows as much of what is above it as it can.
      list.current.scrollToIndex({ index, viewPosition: index === 0 ? 1 : 0.5, animated: false });
    }
    const timers = JUMPS_AFTER_MS.map((delay) => setTimeout(jump, delay));
    return () => timers.forEach(clearTimeout);
  }, [focused, list, rows, saved]);
}
