import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { Disclaimer } from '../../components/MixCard/Disclaimer';
import { MixAmounts } from '../../components/MixCard/MixAmounts';
import { MixCard } from '../../components/MixCard/MixCard';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { Text } from '../../components/text/Text';
import { CONTENT_WIDTH, space } from '../../utils/look/theme';
import { calculateMix } from '../../utils/mix/mix';
import { sideColumn } from '../../utils/mix/sideColumn';
import { describeMoment, joinPhrases } from '../../utils/words/describe';
import { describeInput } from '../../utils/words/describeInput';
import { describeKits } from '../../utils/words/describePlan';
import { isolate } from '../../utils/words/isolate';
import { useRecordMaterialName } from '../common/record/useRecordMaterialName';

/** A record's frozen inputs and figures. The side column and the kits follow from those inputs. */
export const RecordCard = memo(function RecordCard({ record }) {
  const { inputs, figures } = record;
  const materialName = useRecordMaterialName(record);
  const pageWidth = Math.min(CONTENT_WIDTH, useContentWidth());
  const mix = calculateMix(inputs);
  const lines = [...describeInput(inputs, decimalMark), describeKits(mix, inputs, decimalMark)];
  return (
    <MixCard>
      <View style={styles.caption}>
        <Text variant="strong">{isolate(record.projectName)}</Text>
        {record.colorCode !== '' && <Text>{isolate(record.colorCode)}</Text>}
        <Text variant="label">{joinPhrases(materialName, describeMoment(record.createdAt))}</Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
      </View>
      <MixAmounts
        input={inputs}
        figures={figures}
        side={sideColumn(mix, inputs, decimalMark)}
        mark={decimalMark}
        pageWidth={pageWidth}
        density="roomy"
      />
      <Disclaimer />
    </MixCard>
  );
});

const styles = StyleSheet.create({
  caption: { gap: 2, paddingHorizontal: space.m, paddingTop: space.m, paddingBottom: space.xs },
});
