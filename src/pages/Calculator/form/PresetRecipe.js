import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../../api/locale';
import { FieldRow } from '../../../components/fields/FieldRow';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { restoreShares, useCalculator } from '../../../stores/calculator';
import { space } from '../../../utils/look/theme';
import { COMPONENTS } from '../../../utils/mix/mix';
import { EXTRAS, measureOf, numberOf, shareField } from '../../../utils/mix/recipe';
import { formatNumber } from '../../../utils/numbers/decimal';
import { amountLabel } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { FieldInput, Fields } from '../../common/form/Field';
import { useExtraFields } from '../../common/form/RatioFields';
import { RestoreButtons } from './RestoreButtons';

const words = strings.describe;

/** Four across from 360 dp, and otherwise two by two. */
const WIDTH = 76;
const PAIRS = [COMPONENTS.slice(0, 2), COMPONENTS.slice(2)];
const SHORT_LABEL = 10;

function ShareInput({ component }) {
  const name = useCalculator(({ form }) => shareField(component, form));
  const marked = useCalculator(({ changed }) => changed.includes(component));
  const suffix = useCalculator(({ form }) =>
    component in EXTRAS ? words.measure(measureOf(component, form), form[name]) : undefined,
  );
  const own = useCalculator(({ input }) => amountLabel(component, input));
  const label = component === 'base' || own.length > SHORT_LABEL ? strings.fields[name] : own;
  const spokenLabel = component === 'additive' ? own : strings.fields[name];
  return (
    <FieldInput
      name={name}
      label={label}
      spokenLabel={spokenLabel}
      suffix={suffix}
      width={WIDTH}
      marked={marked}
    />
  );
}

function shareText(component, material) {
  const number = formatNumber(numberOf(component, material), decimalMark);
  return component in EXTRAS ? words.quantity(number, measureOf(component, material)) : number;
}

/** A material's shares in one row, to change for this calculation only, and its notes. */
export function PresetRecipe() {
  const material = useCalculator((state) => state.material);
  const changed = useCalculator((state) => state.changed.join());
  const names = ['baseParts', 'hardenerParts', ...useExtraFields()];
  const changes = COMPONENTS.flatMap((component, i) =>
    changed.includes(component) ? [[names[i], shareText(component, material)]] : [],
  );

  return (
    <>
      <Fields names={names}>
        {PAIRS.map((pair) => (
          <FieldRow key={pair[0]} width={2 * WIDTH + space.s}>
            {pair.map((component) => (
              <ShareInput key={component} component={component} />
            ))}
          </FieldRow>
        ))}
      </Fields>
      <RestoreButtons
        changes={Object.fromEntries(changes)}
        onRestore={(name) => restoreShares([COMPONENTS[names.indexOf(name)]])}
      />
      {material.notes.trim() !== '' && (
        <View style={styles.notes}>
          <Icon name="notes" tone="muted" size={20} />
          <Text testID="preset-notes" variant="small" style={styles.text}>
            {material.notes.trim()}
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
