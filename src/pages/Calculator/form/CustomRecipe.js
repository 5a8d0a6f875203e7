import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { FieldRow, useRowCell } from '../../../components/fields/FieldRow';
import { strings } from '../../../utils/words/strings';
import { Choice } from '../../common/form/Choice';
import { ExtraFields, RatioFields } from '../../common/form/RatioFields';

function SaveAsMaterial() {
  const navigation = useNavigation();
  return (
    <View style={useRowCell(160)}>
      <Button
        testID="save-as-material"
        variant="plain"
        icon="add"
        label={strings.calculator.saveAsMaterial}
        onPress={() => navigation.navigate('MaterialEditor', { fromCustom: true })}
      />
    </View>
  );
}

/** Custom's whole recipe, and the way to keep it. */
export function CustomRecipe() {
  return (
    <>
      <RatioFields />
      <ExtraFields />
      <FieldRow>
        <Choice name="decimals" labelled />
        <SaveAsMaterial />
      </FieldRow>
    </>
  );
}
