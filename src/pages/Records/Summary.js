import { StyleSheet } from 'react-native';
import { Text } from '../../components/text/Text';
import { space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { useProgressLabel } from '../common/page/useProgressLabel';
import { Totals } from './Totals';

const words = strings.records;

const renderLine = (testID, text) => (
  <Text testID={testID} variant="label" style={styles.line}>
    {text}
  </Text>
);

/** What stands above the rows: how far a slow search has come, what a search found, or the totals. */
export function Summary({ listing }) {
  const { all, filter, matches, projectCount, totals } = listing;
  const progress = useProgressLabel('searchRecords');
  if (progress) return renderLine('records-searching', progress);
  if (!all) return null;
  if (projectCount === 0) return totals.length > 0 && <Totals listing={listing} />;
  return renderLine(
    'records-found',
    filter.project
      ? words.foundInProject(matches.length)
      : words.found(matches.length, projectCount),
  );
}

const styles = StyleSheet.create({ line: { marginBottom: space.s, paddingHorizontal: space.xs } });
