import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { Tappable } from '../../components/buttons/Tappable';
import { cardStyles } from '../../components/screen/cardStyles';
import { Icon } from '../../components/text/Icon';
import { SplitLine } from '../../components/text/SplitLine';
import { Text } from '../../components/text/Text';
import { colors, space } from '../../utils/look/theme';
import { leadingText } from '../../utils/mix/figures';
import { describeMoment } from '../../utils/words/describe';
import { useRecordMaterialName } from '../common/record/useRecordMaterialName';

/** A longer total is set smaller, so that it never breaks across lines. */
const LONG_TOTAL = 12;

/** `chosen` is undefined outside selection mode. */
export const RecordRow = memo(function RecordRow({ record, chosen, onPress }) {
  const materialName = useRecordMaterialName(record);
  const total = leadingText(record.figures.grandTotal, record.unit, decimalMark);
  const selecting = chosen !== undefined;
  return (
    <Tappable
      testID="record-row"
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={chosen}
      onPress={() => onPress(record.id)}
      style={({ pressed }) => [cardStyles.card, styles.row, (pressed || chosen) && styles.tinted]}
    >
      {selecting && <Icon name={chosen ? 'checked' : 'unchecked'} tone="action" />}
      <View style={styles.summary}>
        <SplitLine
          variant="strong"
          start={record.projectName}
          end={total}
          endProps={total.length > LONG_TOTAL ? { variant: 'label', tone: 'ink' } : undefined}
        />
        <Text variant="small">{materialName}</Text>
        <SplitLine
          variant="small"
          start={record.colorCode}
          end={describeMoment(record.createdAt)}
        />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginVertical: space.xs,
    padding: space.m,
  },
  tinted: { backgroundColor: colors.tint },
  summary: { flex: 1, gap: space.xs },
});
