import { StyleSheet, View } from 'react-native';
import { controlStyles } from '../../components/fields/controlStyles';
import { Segmented } from '../../components/fields/Segmented';
import { Text } from '../../components/text/Text';
import { setMode } from '../../stores/calculator';
import { offersArea } from '../../utils/calculator/calculatorForm';
import { MODES } from '../../utils/fields/limits';
import { strings } from '../../utils/words/strings';

export function ModeSelector({ mode, material }) {
  const noArea = !offersArea(material);
  return (
    <View style={controlStyles.field}>
      <Segmented
        label={strings.calculator.mode}
        options={MODES.map((each) => ({
          value: each,
          label: strings.modes[each],
          testID: `mode-${each}`,
          disabled: each === 'area' && noArea,
        }))}
        value={mode}
        onChange={setMode}
      />
      {noArea && (
        <Text variant="small" style={styles.hint}>
          {strings.calculator.needsCoverage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'right' } });
