import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../../api/locale';
import { Notice } from '../../../components/feedback/Notice';
import { Radios } from '../../../components/fields/Radios';
import { cardStyles } from '../../../components/screen/cardStyles';
import { Text } from '../../../components/text/Text';
import { fonts } from '../../../utils/look/fonts';
import { TOUCH_SIZE, colors, radius, space } from '../../../utils/look/theme';
import { describeTakenName, differenceWords } from '../../../utils/words/restoreQuestion';

function renderLine({ label, text, differs, isEmpty }) {
  if (!label)
    return (
      <Text key="text" tone={isEmpty ? 'muted' : 'ink'}>
        {text}
      </Text>
    );
  return (
    <View key={label} style={[styles.parameter, differs && styles.differs]}>
      <Text
        variant="small"
        tone={differs ? 'notice' : 'muted'}
        style={[styles.label, differs && fonts.bold]}
      >
        {label}
      </Text>
      <Text tone={differs ? 'notice' : 'ink'} style={[styles.value, differs && fonts.bold]}>
        {text}
      </Text>
    </View>
  );
}

function renderOption({ label, lines }, chosen) {
  return (
    <View style={[styles.option, chosen && styles.chosen]}>
      <View style={styles.labelRow}>
        <View style={[styles.ring, chosen && styles.filledRing]} />
        <Text variant="label" tone={chosen ? 'action' : 'muted'} style={styles.label}>
          {label}
        </Text>
      </View>
      <View>{lines.map(renderLine)}</View>
    </View>
  );
}

/**
 * One Difference, with each of its versions in full. A tap on one calls `onPick(index, version)`.
 * `freeName` is what a chosen name becomes, if it is taken.
 */
export const DifferenceCard = memo(function DifferenceCard({
  difference,
  index,
  picked,
  freeName,
  onPick,
}) {
  const { title, subtitle, heading, spokenLabel, options } = differenceWords(
    difference,
    decimalMark,
  );
  return (
    <View testID="restore-difference" style={[cardStyles.card, styles.card]}>
      <View accessible>
        <Text variant="strong">{title}</Text>
        {subtitle && <Text variant="small">{subtitle}</Text>}
        <Text variant="button" style={styles.heading}>
          {heading}
        </Text>
      </View>
      <Radios
        testID={`restore-${difference.field}`}
        label={spokenLabel}
        options={options.map((option) => ({ ...option, testID: `restore-${option.value}` }))}
        value={picked}
        onChange={(version) => onPick(index, version)}
        style={styles.options}
      >
        {renderOption}
      </Radios>
      {freeName && <Notice text={describeTakenName(freeName)} />}
    </View>
  );
});

const RING = 20;

const styles = StyleSheet.create({
  card: { gap: space.s, marginHorizontal: space.m, marginBottom: space.s, padding: space.m },
  heading: { marginTop: space.xs },
  options: { gap: space.s },
  option: {
    minHeight: TOUCH_SIZE,
    gap: space.xs,
    padding: space.s,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.tint },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  label: { flexShrink: 1 },
  ring: {
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  filledRing: { borderWidth: 6, borderColor: colors.action },
  parameter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
  },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
  differs: { backgroundColor: colors.noticeGround },
});
