import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { useFontScale } from '../../components/screen/useFontScale';
import { HEADER_FACES } from '../../components/Select/faces';
import { PickerField } from '../../components/Select/PickerField';
import { pickMaterial, useCalculator } from '../../stores/calculator';
import { useMaterials } from '../../stores/materials';
import { CUSTOM } from '../../utils/forms/recipeForm';
import { textWidth } from '../../utils/look/textWidth';
import { HEADER_HEIGHT, TOUCH_SIZE, space, textSizes } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { UnitChoice } from '../common/form/UnitChoice';

/** With less room than a long word, the name takes a line of its own. */
const LONG_WORD = textWidth('Polyurethane');

const optionFor = ({ id, name }) => ({ value: id ?? 'custom', label: name });

/**
 * The material picker as the page's title, with the unit and the way to About. `name` is the
 * material's name as far as it fits. When `slim` all its text is small, and its targets reach down
 * over the card's caption.
 */
export const CalculatorHeader = memo(function CalculatorHeader({ slim, name, smallName }) {
  const navigation = useNavigation();
  const inNameOrder = useMaterials((state) => state.inNameOrder);
  const material = useCalculator((state) => state.material);
  const unitChanged = useCalculator(({ shownChanges }) => shownChanges.includes('unit'));
  // The first frame needs only the chosen material. With 1,000 the others would hold up the start.
  const started = useDeferredValue(true, false);
  const options = useMemo(
    () => [...new Set([CUSTOM, ...(started ? inNameOrder() : [material])])].map(optionFor),
    [started, inNameOrder, material],
  );
  const faces = HEADER_FACES[slim ? 'slim' : 'full'];
  const nameSize = useFontScale() * (smallName ? textSizes.small : textSizes.input);
  const flexBasis = TOUCH_SIZE + nameSize * Math.min(LONG_WORD, textWidth(name));
  const Title = smallName ? faces.smallTitle : faces.title;

  return (
    <View style={[styles.header, slim ? styles.slim : styles.full]}>
      <View role="heading" style={[styles.title, { flexBasis }]}>
        <PickerField
          testID="material-picker"
          label={strings.calculator.material}
          face={(look) => <Title {...look} text={name} />}
          options={options}
          value={optionFor(material).value}
          onChange={pickMaterial}
          style={styles.picker}
        />
      </View>
      <View style={styles.end}>
        <UnitChoice face={unitChanged ? faces.markedUnit : faces.unit} />
        <IconButton
          testID="about"
          icon="about"
          tone="surface"
          slim={slim}
          label={strings.about.title}
          onPress={() => navigation.navigate('About')}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.xs },
  full: { alignItems: 'center', paddingVertical: (HEADER_HEIGHT - TOUCH_SIZE) / 2 },
  slim: { alignItems: 'flex-start' },
  title: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  picker: { maxWidth: '100%' },
  end: { flexDirection: 'row', marginLeft: 'auto' },
});
