import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { Button } from '../../components/buttons/Button';
import { Text } from '../../components/text/Text';
import { useMaterials } from '../../stores/materials';
import { colors, radius, space } from '../../utils/look/theme';
import { isByArea } from '../../utils/mix/modes';
import { withMark } from '../../utils/numbers/decimal';
import { ALL_DATES } from '../../utils/records/periods';
import { amountsOf } from '../../utils/records/totals';
import { describeParts } from '../../utils/words/describe';
import { isolate } from '../../utils/words/isolate';
import { strings } from '../../utils/words/strings';
import { useRecordMaterialName } from '../common/record/useRecordMaterialName';
import { amountProps } from './amountProps';

const words = strings.records;

/** Totals that are longer than `whole` lines start as `folded` ones, so that the rows stay near. */
const LINES = { searching: { whole: 6, folded: 3 }, chosen: { whole: 12, folded: 6 } };
const MORE_LINES = 50;

/** A material's present name, or else the one in its latest record. Custom's is its ratio. */
function useLineName(record) {
  const present = useMaterials(({ byId }) => byId.get(record.materialId)?.name);
  const recorded = useRecordMaterialName(record);
  if (record.materialId !== null) return present ? isolate(present) : recorded;
  return `${recorded} ${describeParts({ ...record.inputs, thinnerParts: null }, decimalMark)}`;
}

/** Each part is a text of its own, so that a line breaks between them and never inside one. */
function Line({ line }) {
  const [{ record }] = line;
  const name = useLineName(record);
  const amounts = amountsOf(line).map(
    ({ digits, unit }, index) =>
      `${index > 0 ? ' + ' : ''}${withMark(digits, decimalMark)} ${unit}`,
  );
  return (
    <View style={styles.line}>
      <Text style={styles.name}>{name} </Text>
      <Text variant="small">
        {isByArea(record) ? words.estimates(line.length) : words.mixes(line.length)}
      </Text>
      <View style={styles.amounts}>
        {amounts.map((amount, index) => (
          <Text key={index} {...amountProps(amount)}>
            {amount}
          </Text>
        ))}
      </View>
    </View>
  );
}

function renderGroup(heading, lines) {
  if (lines.length === 0) return null;
  return (
    <>
      <Text variant="label">{heading}</Text>
      {lines.map((line, index) => (
        <Line key={index} line={line} />
      ))}
    </>
  );
}

/** What the listed records add up to, by material. */
export function Totals({ listing: { filter, totals } }) {
  const [opened, setOpened] = useState(null);
  const onlySearching = !filter.project && filter.period === ALL_DATES;
  const { whole, folded } = onlySearching ? LINES.searching : LINES.chosen;
  const atFirst = totals.length <= whole ? whole : folded;
  const count = opened?.filter === filter ? opened.count : atFirst;
  const shown = totals.slice(0, count);
  const mixed = shown.filter(([{ record }]) => !isByArea(record));
  const byArea = shown.filter(([{ record }]) => isByArea(record));

  return (
    <View testID="records-totals" style={styles.box}>
      {renderGroup(words.totalsMixed, mixed)}
      {renderGroup(words.totalsByArea, byArea)}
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
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  name: { flexShrink: 1 },
  amounts: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    paddingLeft: space.s,
  },
});
