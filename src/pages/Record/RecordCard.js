import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { MixCard } from '../../components/MixCard/MixCard';
import { RequiredTotal } from '../../components/MixCard/RequiredTotal';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { Text } from '../../components/text/Text';
import { CONTENT_WIDTH, space } from '../../utils/look/theme';
import { describeInput, describeMoment, joinPhrases } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';
import { useRecordMaterialName } from '../common/record/useRecordMaterialName';

/** A record's frozen inputs and results. */
export const RecordCard = memo(function RecordCard({ record }) {
  const { inputs, figures } = record;
  const materialName = useRecordMaterialName(record);
  const pageWidth = Math.min(CONTENT_WIDTH, useContentWidth());
  const renderCaption = () => (
    <View style={styles.caption}>
      <Text variant="strong">{record.projectName}</Text>
      <Text variant="label">{joinPhrases(materialName, describeMoment(record.createdAt))}</Text>
      {describeInput(inputs, decimalMark).map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
      {inputs.mode === 'area' && (
        <Text variant="small">
          {`${strings.record.required} `}
          <RequiredTotal figure={figures.grandTotal} unit={record.unit} mark={decimalMark} />
        </Text>
      )}
    </View>
  );
  return (
    <MixCard
      input={inputs}
      figures={figures}
      mark={decimalMark}
      pageWidth={pageWidth}
      density="roomy"
      renderCaption={renderCaption}
    />
  );
});

const styles = StyleSheet.create({
  caption: { gap: 2, paddingHorizontal: space.m, paddingTop: space.m, paddingBottom: space.xs },
});
