import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { decimalMark } from '../../api/locale';
import { LiveText } from '../../components/feedback/LiveText';
import { useCalculator } from '../../stores/calculator';
import { spokenSummary } from '../../utils/words/summary';
import { afterPause } from '../../utils/work/afterPause';

const PAUSE_MS = 1000;

/** Unseen. Tells a screen reader the result once, after typing pauses. */
export const SpokenResult = memo(function SpokenResult() {
  const [summary, setSummary] = useState('');

  useEffect(() => {
    const pause = afterPause(PAUSE_MS, () => {
      const state = useCalculator.getState();
      setSummary(state.figures ? spokenSummary(state, decimalMark) : '');
    });
    const unsubscribe = useCalculator.subscribe(pause.touch);
    return () => {
      unsubscribe();
      pause.cancel();
    };
  }, []);

  return (
    <LiveText testID="spoken-result" role="status" style={styles.unseen}>
      {summary}
    </LiveText>
  );
});

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
