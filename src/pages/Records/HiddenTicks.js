import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { LiveText } from '../../components/feedback/LiveText';
import { useRecordList } from '../../stores/recordList';
import { strings } from '../../utils/words/strings';

/** Says how many ticked records the search, project or period keeps out of the list. */
export const HiddenTicks = memo(function HiddenTicks({ ticks }) {
  const { all, matches } = useRecordList((state) => state.listing);
  const hidden = ticks.size - matches.filter(({ id }) => ticks.has(id)).length;
  if (!all || hidden === 0) return null;
  return (
    <LiveText testID="records-hidden-ticks" role="status" variant="label" style={styles.line}>
      {strings.records.hiddenTicks(hidden)}
    </LiveText>
  );
});

const styles = StyleSheet.create({ line: { width: '100%', textAlign: 'center' } });
