import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { Button } from '../../components/buttons/Button';
import { cardStyles } from '../../components/screen/cardStyles';
import { SplitLine } from '../../components/text/SplitLine';
import { Text } from '../../components/text/Text';
import { space } from '../../utils/look/theme';
import {
  describeCoverageValue,
  describeExtras,
  describeMeasure,
  describeParts,
  joinPhrases,
} from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';

export const MaterialRow = memo(function MaterialRow({ material, onEdit, onDuplicate, onDelete }) {
  const action = (name, label, onPress, variant = 'plain') => (
    <Button
      testID={`material-${name}`}
      variant={variant}
      icon={name}
      label={label}
      spokenLabel={`${label} ${material.name}`}
      onPress={() => onPress(material)}
    />
  );

  return (
    <View testID="material-row" style={[cardStyles.card, styles.row]}>
      <View accessible style={styles.summary}>
        <SplitLine
          variant="strong"
          start={material.name}
          end={describeParts(material, decimalMark)}
        />
        <Text variant="small">
          {joinPhrases(
            `${material.unit}, ${describeMeasure(material.unit)}`,
            describeExtras(material, decimalMark),
            describeCoverageValue(material, decimalMark),
          )}
        </Text>
      </View>
      <View style={styles.actions}>
        {action('edit', strings.materials.edit, onEdit)}
        {action('duplicate', strings.materials.duplicate, onDuplicate)}
        {action('delete', strings.actions.delete, onDelete, 'plainDanger')}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginVertical: space.xs },
  summary: { gap: 2, paddingHorizontal: space.m, paddingTop: space.m },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: 2,
  },
});
