import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { DOUBLE_TAP_MS, SAME_SPOT, useLastTap } from './doubleTap';

/** The last tap that is too old to be the first half of a double tap. */
const useExpiredTap = create(() => null);

/**
 * Covers the spot of the last tap for a moment. A phone's inputs and pickers answer a touch before
 * JavaScript hears of it, so only a view above them keeps the second half of a double tap out. It
 * goes last in each window: the app's, and a sheet's.
 */
export function DoubleTapShield() {
  const tap = useLastTap();
  const expired = useExpiredTap();

  useEffect(() => {
    if (tap === expired) return undefined;
    const timer = setTimeout(() => useExpiredTap.setState(tap, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap, expired]);

  if (tap === expired) return null;
  const corner = { left: tap.x - SAME_SPOT, top: tap.y - SAME_SPOT };
  return <View collapsable={false} style={[styles.shield, corner]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * SAME_SPOT, height: 2 * SAME_SPOT },
});
