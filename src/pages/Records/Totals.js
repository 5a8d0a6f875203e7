import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { useSinglePress } from '../../components/buttons/useSinglePress';
import { Text } from '../../components/text/Text';
import { isDeleted, useMaterials } from '../../stores/materials';
import { isUpToDate, useRecordList } from '../../stores/recordList';
import { shareReport } from '../../stores/sharing';
import { colors, radius, space } from '../../utils/look/theme';
import { describeLine, underHeadings } from '../../utils/records/describeTotals';
import { strings } from '../../utils/words/strings';
import { amountProps } from './amountProps';

const words = strings.records;

/** Totals that are longer than `whole` lines start as `folded` ones, so that the rows stay near. */
const LINES = { whole: 12, folded: 6 };
const MORE_LINES = 50;

/** Each part is a text of its own, so that a line breaks between them and never inside one. */
function Line({ name, count, amounts }) {
  return (
    <View style={styles.line}>
      <Text style={styles.name}>{name} </Text>
      <Text variant="small">{count}</Text>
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

function ShareReport({ listing, materials }) {
  const upToDate = useRecordList(isUpToDate);
  const [share] = useSinglePress(() => shareReport(listing, materials));
  return (
    <Button
      testID="records-share"
      variant="plain"
      icon="share"
      label={words.shareReport}
      disabled={!upToDate}
      onPress={share}
    />
  );
}

/** What a project's or a period's records add up to, by material. */
export function Totals({ listing }) {
  const { filter, totals } = listing;
  const state = useMaterials();
  const materials = { byId: state.byId, isDeleted: (id) => isDeleted(state, id) };
  const [opened, setOpened] = useState(null);
  const atFirst = totals.length <= LINES.whole ? LINES.whole : LINES.folded;
  const count = opened?.filter === filter ? opened.count : atFirst;
  const shown = totals.slice(0, count).map((line) => describeLine(line, materials, decimalMark));

  return (
    <View style={styles.box}>
      <View testID="records-totals" style={styles.lines}>
        {underHeadings(shown).map(({ heading, lines }) => (
          <Fragment key={heading}>
            <Text variant="label">{heading}</Text>
            {lines.map((line, index) => (
              <Line key={index} {...line} />
            ))}
          </Fragment>
        ))}
      </View>
      <ButtonRow style={styles.buttons}>
        {totals.length > count && (
          <Button
            testID="records-more-totals"
            variant="plain"
            label={words.moreTotals(totals.length - count)}
            onPress={() => setOpened({ filter, count: count + MORE_LINES })}
          />
        )}
        <ShareReport listing={listing} materials={materials} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { marginBottom: space.m, borderRadius: radius.card, backgroundColor: colors.tint },
  lines: { gap: 6, paddingHorizontal: space.m, paddingVertical: space.m - 2 },
  buttons: {
    justifyContent: 'space-evenly',
    rowGap: 0,
    borderTopWidth: 1,
    borderColor: colors.surface,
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
