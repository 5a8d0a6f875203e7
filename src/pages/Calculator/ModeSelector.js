import { StyleSheet, View } from 'react-native';
import { controlStyles } from '../../components/controlStyles';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { setMode } from '../../stores/calculator';
import { offersArea } from '../../utils/calculatorForm';
import { MODES } from '../../utils/limits';
import { strings } from '../../utils/strings';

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
