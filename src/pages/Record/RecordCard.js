import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { MixBar } from '../../components/MixBar';
import { Disclaimer } from '../../components/MixCard/Disclaimer';
import { MixAmounts } from '../../components/MixCard/MixAmounts';
import { MixCard } from '../../components/MixCard/MixCard';
import { useMargins } from '../../components/screen/useMargins';
import { Text } from '../../components/text/Text';
import { space } from '../../utils/look/theme';
import { calculateMix } from '../../utils/mix/mix';
import { describeMoment } from '../../utils/words/describe';
import { describeInput } from '../../utils/words/describeInput';
import { describeKits } from '../../utils/words/describePlan';
import { sideColumn } from '../../utils/words/sideColumn';
import { useRecordMaterialName } from '../common/record/useRecordMaterialName';

/** A record's frozen inputs and figures. The side column and the kits follow from those inputs. */
export const RecordCard = memo(function RecordCard({ record }) {
  const { inputs, figures } = record;
  const materialName = useRecordMaterialName(record);
  const { width } = useMargins();
  const mix = calculateMix(inputs);
  const lines = [...describeInput(inputs, decimalMark), describeKits(mix, inputs, decimalMark)];
  const caption = (
    <>
      <View style={styles.caption}>
        <Text variant="strong">{materialName}</Text>
        <Text variant="label">{describeMoment(record.createdAt)}</Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
      </View>
      <View style={styles.bar}>
        <MixBar recipe={inputs} />
      </View>
    </>
  );
  return (
    <View style={styles.record}>
      <MixCard caption={caption}>
        <MixAmounts
          input={inputs}
          figures={figures}
          side={sideColumn(mix, inputs, decimalMark)}
          mark={decimalMark}
          pageWidth={width}
        />
      </MixCard>
      <Disclaimer />
    </View>
  );
});

const styles = StyleSheet.create({
  record: { paddingVertical: space.xs },
  caption: { gap: 2, paddingHorizontal: space.m, paddingTop: space.m },
  bar: { paddingHorizontal: space.m, paddingVertical: space.s },
});
