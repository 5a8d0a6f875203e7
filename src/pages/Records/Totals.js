import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { Button } from '../../components/buttons/Button';
import { SplitLine } from '../../components/text/SplitLine';
import { Text } from '../../components/text/Text';
import { colors, radius, space } from '../../utils/look/theme';
import { withMark } from '../../utils/numbers/decimal';
import { ALL_DATES } from '../../utils/records/periods';
import { readTotal } from '../../utils/records/totals';
import { isolate } from '../../utils/words/isolate';
import { strings } from '../../utils/words/strings';
import { amountProps } from './amountProps';

const words = strings.records;

/** Totals that are longer than `whole` lines start as `folded` ones, so that the rows stay near. */
const LINES = { searching: { whole: 6, folded: 3 }, chosen: { whole: 12, folded: 6 } };
const MORE_LINES = 50;

function renderLine({ materialName, digits, unit }, index) {
  const amount = `${withMark(digits, decimalMark)} ${unit}`;
  return (
    <SplitLine
      key={index}
      start={isolate(materialName)}
      end={amount}
      endProps={amountProps(amount)}
    />
  );
}

/** What the listed records add up to, by material and unit. */
export function Totals({ listing: { filter, matches, totals } }) {
  const [opened, setOpened] = useState(null);
  const onlySearching = !filter.project && filter.period === ALL_DATES;
  const { whole, folded } = onlySearching ? LINES.searching : LINES.chosen;
  const atFirst = totals.length <= whole ? whole : folded;
  const count = opened?.filter === filter ? opened.count : atFirst;
  const shown = totals.slice(0, count).map(readTotal);
  const byArea = shown.filter((total) => total.byArea);

  return (
    <View testID="records-totals" style={styles.box}>
      <Text variant="label">{words.totals(matches.length)}</Text>
      {shown.filter((total) => !total.byArea).map(renderLine)}
      {byArea.length > 0 && <Text variant="label">{words.totalsByArea}</Text>}
      {byArea.map(renderLine)}
      {totals.length > count && (
        <Button
          testID="records-more-totals"
          variant="plain"
          label={words.moreTotals(totals.length - count)}
          onPress={() => setOpened({ filter, count: count + MORE_LINES })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 6,
    marginBottom: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.m - 2,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
});
