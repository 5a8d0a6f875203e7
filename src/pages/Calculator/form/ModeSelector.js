import { StyleSheet, View } from 'react-native';
import { Segmented } from '../../../components/fields/Segmented';
import { Text } from '../../../components/text/Text';
import { changeForm, useCalculator } from '../../../stores/calculator';
import { offersMode } from '../../../utils/calculator/calculatorForm';
import { MODE_NAMES } from '../../../utils/mix/modes';
import { strings } from '../../../utils/words/strings';

export function ModeSelector() {
  const material = useCalculator((state) => state.material);
  const chosen = useCalculator(({ form }) => form.mode);
  const options = MODE_NAMES.map((mode) => ({
    value: mode,
    label: strings.modes[mode],
    testID: `mode-${mode}`,
    disabled: !offersMode(material, mode),
  }));
  return (
    <View>
      <Segmented
        label={strings.calculator.mode}
        options={options}
        value={chosen}
        onChange={(mode) => changeForm({ mode })}
      />
      {options.some(({ disabled }) => disabled) && (
        <Text variant="small" style={styles.hint}>
          {strings.calculator.needsCoverage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: 2, textAlign: 'right' } });
