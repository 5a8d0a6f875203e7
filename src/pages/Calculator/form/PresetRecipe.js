import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../../components/fields/FieldRow';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useCalculator } from '../../../stores/calculator';
import { space } from '../../../utils/look/theme';
import { measureOf, shareField } from '../../../utils/mix/recipe';
import { amountLabel } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { FieldInput, Fields } from '../../common/form/Field';
import { RATIO, useExtraFields } from '../../common/form/RatioFields';
import { Changes } from './Changes';

/** Four across from 360 dp, and otherwise two by two. */
const WIDTH = 76;
const PAIR_WIDTH = 2 * WIDTH + space.s;

/** An additive with a longer name gets a wider field, so that its label takes few lines. */
const SHORT_LABEL = 10;

function ExtraInput({ extra }) {
  const name = useCalculator(({ form }) => shareField(extra, form));
  const suffix = useCalculator(({ form }) =>
    strings.describe.measure(measureOf(extra, form), form[name]),
  );
  const isLong = useCalculator(({ form }) => amountLabel(extra, form).length > SHORT_LABEL);
  return <FieldInput name={name} suffix={suffix} width={isLong ? PAIR_WIDTH : WIDTH} />;
}

/** A material's shares in one row, to change for this calculation only, and its notes. */
export function PresetRecipe() {
  const notes = useCalculator(({ material }) => material.notes.trim());
  const isLong = useCalculator(({ form }) => amountLabel('additive', form).length > SHORT_LABEL);
  return (
    <>
      <Fields names={[...RATIO, ...useExtraFields()]}>
        <FieldRow width={PAIR_WIDTH}>
          <FieldInput name="baseParts" width={WIDTH} />
          <FieldInput name="hardenerParts" shownLabel={strings.amounts.hardener} width={WIDTH} />
        </FieldRow>
        <FieldRow width={isLong ? 2 * PAIR_WIDTH : PAIR_WIDTH}>
          <ExtraInput extra="thinner" />
          <ExtraInput extra="additive" />
        </FieldRow>
      </Fields>
      <Changes />
      {notes !== '' && (
        <View style={styles.notes}>
          <Icon name="notes" tone="muted" size={20} />
          <Text testID="preset-notes" variant="small" style={styles.text}>
            {notes}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', gap: space.s },
  text: { flex: 1, paddingTop: 2 },
});
