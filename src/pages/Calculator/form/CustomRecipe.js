import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/buttons/Button';
import { LinkFace } from '../../../components/Select/faces';
import { useMaterials } from '../../../stores/materials';
import { strings } from '../../../utils/words/strings';
import { Choice } from '../../common/form/Choice';
import { ExtraFields, RatioFields } from '../../common/form/RatioFields';
import { LinkRow } from './LinkRow';

const words = strings.calculator;

const decimalsFace = (look) => <LinkFace {...look} text={strings.describe.decimals(look.text)} />;

/** Custom's whole recipe, the way to keep it, and the way to Materials while there are none. */
export function CustomRecipe() {
  const navigation = useNavigation();
  const hasNone = useMaterials(({ status, rows }) => status === 'ready' && rows.length === 0);
  return (
    <>
      <RatioFields />
      <ExtraFields />
      <LinkRow>
        <Choice name="decimals" face={decimalsFace} />
        <Button
          testID="save-as-material"
          variant="link"
          label={words.saveAsMaterial}
          onPress={() => navigation.navigate('MaterialEditor', { fromCalculator: true })}
        />
        {hasNone && (
          <Button
            testID="materials-link"
            variant="link"
            label={words.materials}
            spokenLabel={words.addMaterials}
            onPress={() => navigation.navigate('Materials')}
          />
        )}
      </LinkRow>
    </>
  );
}
