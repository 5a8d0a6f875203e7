import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../../api/locale';
import { Button } from '../../../components/buttons/Button';
import { takeBack, useCalculator } from '../../../stores/calculator';
import { waysBack } from '../../../utils/calculator/changes';
import { parametersOf } from '../../../utils/fields/parameters';
import { describeParameters } from '../../../utils/words/describeParameters';
import { strings } from '../../../utils/words/strings';
import { LinkRow } from './LinkRow';

const words = strings.calculator;

/** The way back from each of today's changes, and the way to make them last. */
export function Changes() {
  const navigation = useNavigation();
  const material = useCalculator((state) => state.material);
  const recipe = useCalculator((state) => state.recipe);
  const shownChanges = useCalculator((state) => state.shownChanges);
  const ways = waysBack({ shownChanges, recipe, material });
  if (ways.length === 0) return null;
  return (
    <LinkRow>
      {ways.map((parameters) => (
        <Button
          key={parameters[0]}
          testID="back-to"
          variant="link"
          icon="undo"
          label={words.backTo(describeParameters(parameters, parametersOf(material), decimalMark))}
          onPress={() => takeBack(parameters)}
        />
      ))}
      <View style={styles.last}>
        <Button
          testID="save-to-material"
          variant="link"
          label={words.saveToMaterial}
          onPress={() =>
            navigation.navigate('MaterialEditor', { id: material.id, fromCalculator: true })
          }
        />
      </View>
    </LinkRow>
  );
}

const styles = StyleSheet.create({ last: { maxWidth: '100%', marginLeft: 'auto' } });
