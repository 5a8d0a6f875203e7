import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { decimalMark } from '../../api/locale';
import { LiveText } from '../../components/feedback/LiveText';
import { useCalculator } from '../../stores/calculator';
import { spokenSummary } from '../../utils/words/summary';

const PAUSE_MS = 1000;

/** Unseen. Tells a screen reader the result once, after typing pauses. */
export const SpokenResult = memo(function SpokenResult() {
  const [summary, setSummary] = useState('');

  useEffect(() => {
    let timer;
    const unsubscribe = useCalculator.subscribe((state) => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        setSummary(state.figures ? spokenSummary(state, decimalMark) : '');
      }, PAUSE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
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
