import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { Tappable } from '../../components/buttons/Tappable';
import { Icon } from '../../components/text/Icon';
import { SplitLine } from '../../components/text/SplitLine';
import { TOUCH_SIZE, space } from '../../utils/look/theme';
import { leadingText } from '../../utils/mix/figures';
import { describeArea, describeRecentMoment, joinPhrases } from '../../utils/words/describe';
import { isolate } from '../../utils/words/isolate';
import { rowStyle, tinted } from '../common/list/rowStyle';
import { useRecordMaterialName } from '../common/record/useRecordMaterialName';
import { amountProps } from './amountProps';

/** The height of a row in which no line wraps. */
export const ROW_HEIGHT = 62;

/** `ticked` is undefined outside selection mode. */
export const RecordRow = memo(function RecordRow({ record, ticked, onPress, ...place }) {
  const materialName = useRecordMaterialName(record);
  const total = leadingText(record.figures.grandTotal, record.unit, decimalMark);
  const selecting = ticked !== undefined;
  return (
    <Tappable
      testID="record-row"
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={ticked}
      onPress={() => onPress(record.id)}
      style={[styles.row, selecting && styles.besideTick, rowStyle(place), ticked && tinted]}
      pressedStyle={tinted}
    >
      {selecting && (
        <View style={styles.tick}>
          <Icon name={ticked ? 'checked' : 'unchecked'} tone="action" />
        </View>
      )}
      <SplitLine
        variant="strong"
        start={isolate(record.projectName)}
        end={total}
        endProps={amountProps(total)}
      />
      <SplitLine
        variant="small"
        start={joinPhrases(
          materialName,
          isolate(record.colorCode),
          describeArea(record.inputs, decimalMark),
        )}
        end={describeRecentMoment(record.createdAt)}
      />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  besideTick: { paddingLeft: TOUCH_SIZE },
  tick: { position: 'absolute', left: space.m, top: 0, bottom: 0, justifyContent: 'center' },
});
