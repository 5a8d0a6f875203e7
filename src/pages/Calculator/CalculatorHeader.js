import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { useFontScale } from '../../components/screen/useFontScale';
import { PillFace, SlimFace, TitleFace } from '../../components/Select/faces';
import { PickerField } from '../../components/Select/PickerField';
import { pickMaterial, useCalculator } from '../../stores/calculator';
import { useMaterials } from '../../stores/materials';
import { CUSTOM } from '../../utils/forms/recipeForm';
import { SLIM_REACH, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { UnitChoice } from '../common/form/UnitChoice';

const words = strings.calculator;
const optionFor = ({ id, name }) => ({ value: id ?? 'custom', label: name });

/** The way to Materials, while there are none. */
export function MaterialsLink({ style }) {
  const navigation = useNavigation();
  const isEmpty = useMaterials(({ status, rows }) => status === 'ready' && rows.length === 0);
  return (
    isEmpty && (
      <View style={style}>
        <Button
          testID="materials-link"
          variant="link"
          label={words.addMaterial}
          onPress={() => navigation.navigate('Materials')}
        />
      </View>
    )
  );
}

/**
 * The material picker as the page's title, with Custom's unit and the way to About. When `slim` it
 * shows one small line, and its targets reach down over the card's caption.
 */
export const CalculatorHeader = memo(function CalculatorHeader({ slim, onLayout }) {
  const navigation = useNavigation();
  const rows = useMaterials((state) => state.rows);
  const material = useCalculator((state) => state.material);
  // The first frame needs only the chosen material. With 1,000 the others would hold up the start.
  const started = useDeferredValue(true, false);
  const listed = started ? rows : material;
  const options = useMemo(() => [...new Set([CUSTOM].concat(listed))].map(optionFor), [listed]);
  const fontScale = useFontScale();

  return (
    <View onLayout={onLayout} style={[styles.header, slim && styles.slim]}>
      <View role="heading" style={[styles.title, { flexBasis: (slim ? 0 : 120) * fontScale }]}>
        <PickerField
          testID="material-picker"
          label={words.material}
          face={slim ? SlimFace : TitleFace}
          options={options}
          value={optionFor(material).value}
          onChange={pickMaterial}
          style={styles.picker}
        />
      </View>
      {!slim && (
        <MaterialsLink
          style={{ flexGrow: 10, flexBasis: 80 * fontScale, maxWidth: 124 * fontScale }}
        />
      )}
      {material === CUSTOM && <UnitChoice blank={CUSTOM} face={slim ? SlimFace : PillFace} />}
      <IconButton
        testID="about"
        icon="about"
        slim={slim}
        label={strings.about.title}
        onPress={() => navigation.navigate('About')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
  slim: { zIndex: 1, alignItems: 'flex-start', paddingVertical: 0, marginBottom: -SLIM_REACH },
  title: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  picker: { maxWidth: '100%' },
});
