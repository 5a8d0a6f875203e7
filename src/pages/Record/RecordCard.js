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
import { describeMoment, joinPhrases } from '../../utils/words/describe';
import { describeKitCount } from '../../utils/words/describePlan';
import { isolate } from '../../utils/words/isolate';
import { sideColumn } from '../../utils/words/sideColumn';
import { useRecordMaterialName } from '../common/record/useRecordMaterialName';
import { RecordInputs } from './RecordInputs';

/** A record's frozen figures, and then its inputs. The side column and the kits follow from those. */
export const RecordCard = memo(function RecordCard({ record }) {
  const { inputs, figures } = record;
  const materialName = useRecordMaterialName(record);
  const { width } = useMargins();
  const mix = calculateMix(inputs);
  const caption = (
    <>
      <View style={styles.caption}>
        <Text variant="strong">{materialName}</Text>
        <Text variant="label">
          {joinPhrases(isolate(record.projectName), describeMoment(record.createdAt))}
        </Text>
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
          kits={describeKitCount(mix, inputs)}
          mark={decimalMark}
          pageWidth={width}
        />
      </MixCard>
      <Disclaimer />
      <RecordInputs inputs={inputs} mix={mix} />
    </View>
  );
});

const styles = StyleSheet.create({
  record: { paddingVertical: space.xs },
  caption: { gap: 2, paddingHorizontal: space.m, paddingTop: space.m },
  bar: { paddingHorizontal: space.m, paddingVertical: space.s },
});
