import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../../components/fields/FieldRow';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useCalculator } from '../../../stores/calculator';
import { widthToShow } from '../../../utils/look/fieldLayout';
import { space } from '../../../utils/look/theme';
import { EXTRAS, measureOf, numberOf, shareField } from '../../../utils/mix/recipe';
import { amountLabel } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { FieldInput, Fields } from '../../common/form/Field';
import { RATIO, useExtraFields } from '../../common/form/RatioFields';
import { Changes } from './Changes';
import { KitContents } from './KitContents';

/** Four across from 360 dp, and otherwise two by two. */
const WIDTH = 76;

/** An additive with a longer name gets twice the width, so that its label takes few lines. */
const SHORT_LABEL = 10;

const suffixIn = (form, component) =>
  component in EXTRAS
    ? strings.describe.measure(measureOf(component, form), numberOf(component, form))
    : undefined;

const widthIn = (form, component) =>
  Math.max(
    amountLabel(component, form).length > SHORT_LABEL ? 2 * WIDTH : WIDTH,
    widthToShow(numberOf(component, form) ?? '', suffixIn(form, component)),
  );

function ShareInput({ component, ...props }) {
  return (
    <FieldInput
      name={useCalculator(({ form }) => shareField(component, form))}
      suffix={useCalculator(({ form }) => suffixIn(form, component))}
      width={useCalculator(({ form }) => widthIn(form, component))}
      {...props}
    />
  );
}

/** Two shares that wrap to a new line together. */
function Pair({ first, second, secondLabel }) {
  const width = useCalculator(({ form }) => widthIn(form, first) + space.s + widthIn(form, second));
  return (
    <FieldRow width={width}>
      <ShareInput component={first} />
      <ShareInput component={second} shownLabel={secondLabel} />
    </FieldRow>
  );
}

/** A material's shares in one row, to change for this calculation only, and its notes. */
export function PresetRecipe() {
  const notes = useCalculator(({ material }) => material.notes.trim());
  return (
    <>
      <KitContents />
      <Fields names={[...RATIO, ...useExtraFields()]}>
        <Pair first="base" second="hardener" secondLabel={strings.amounts.hardener} />
        <Pair first="thinner" second="additive" />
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
