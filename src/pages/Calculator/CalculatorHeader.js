import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { useFontScale } from '../../components/screen/useFontScale';
import { PillFace, TitleFace } from '../../components/Select/faces';
import { PickerField } from '../../components/Select/PickerField';
import { pickMaterial, useCalculator } from '../../stores/calculator';
import { useMaterials } from '../../stores/materials';
import { CUSTOM } from '../../utils/forms/recipeForm';
import { space } from '../../utils/look/theme';
import { sortByName } from '../../utils/materials/materialNames';
import { strings } from '../../utils/words/strings';
import { UnitChoice } from '../common/form/UnitChoice';

const words = strings.calculator;
const optionFor = ({ id, name }) => ({ value: id ?? 'custom', label: name });

/** The material picker as the page's title, with Custom's unit and the way to About. */
export const CalculatorHeader = memo(function CalculatorHeader({ onLayout }) {
  const navigation = useNavigation();
  const { status, rows } = useMaterials();
  const material = useCalculator((state) => state.material);
  const options = useMemo(() => [CUSTOM, ...sortByName(rows)].map(optionFor), [rows]);
  const fontScale = useFontScale();
  const isEmpty = status === 'ready' && rows.length === 0;

  return (
    <View onLayout={onLayout} style={styles.header}>
      <View role="heading" style={[styles.title, { flexBasis: 110 * fontScale }]}>
        <PickerField
          testID="material-picker"
          label={words.material}
          face={TitleFace}
          options={options}
          value={optionFor(material).value}
          onChange={pickMaterial}
        />
      </View>
      {isEmpty && (
        <View style={[styles.link, { flexBasis: 88 * fontScale, maxWidth: 124 * fontScale }]}>
          <Button
            testID="materials-link"
            variant="link"
            label={words.addMaterial}
            onPress={() => navigation.navigate('Materials')}
          />
        </View>
      )}
      {material === CUSTOM && <UnitChoice blank={CUSTOM} face={PillFace} />}
      <IconButton testID="about" icon="about" label={strings.about.title} onPress={() => navigation.navigate('About')} />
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
  title: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  link: { flexGrow: 10 },
});
