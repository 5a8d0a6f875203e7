import { StyleSheet, View } from 'react-native';
import { controlStyles } from '../../../components/fields/controlStyles';
import { FieldRow, useRowCell } from '../../../components/fields/FieldRow';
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

/** The colon, with the gap on either side. */
const COLON_WIDTH = space.m;

/** Two fields that read as one ratio, as "Hardener 15" would look like an amount. */
function Ratio() {
  const width = useCalculator(
    ({ form }) => widthIn(form, 'base') + COLON_WIDTH + widthIn(form, 'hardener'),
  );
  return (
    <View style={[controlStyles.field, useRowCell(width)]}>
      <Text variant="label">{strings.form.ratio}</Text>
      <View style={styles.ratio}>
        <ShareInput component="base" shownLabel={false} />
        <Text aria-hidden variant="title">
          :
        </Text>
        <ShareInput component="hardener" shownLabel={false} />
      </View>
    </View>
  );
}

/** Thinner and additive, which wrap to a new line together. */
function Extras() {
  const width = useCalculator(
    ({ form }) => widthIn(form, 'thinner') + space.s + widthIn(form, 'additive'),
  );
  return (
    <FieldRow width={width}>
      <ShareInput component="thinner" />
      <ShareInput component="additive" />
    </FieldRow>
  );
}

/** A material's shares in one row, to change for this calculation only, and its notes. */
export function PresetRecipe() {
  const notes = useCalculator(({ material }) => material.notes.trim());
  return (
    <>
      <Fields names={[...RATIO, ...useExtraFields()]}>
        <Ratio />
        <Extras />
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
  ratio: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3 },
  notes: { flexDirection: 'row', gap: space.s },
  text: { flex: 1, paddingTop: 2 },
});
