import { View } from 'react-native';
import { controlStyles } from '../../../components/fields/controlStyles';
import { TintFace } from '../../../components/Select/faces';
import { useCalculator } from '../../../stores/calculator';
import { MODES, amountFieldOf } from '../../../utils/mix/modes';
import { strings } from '../../../utils/words/strings';
import { Choice } from '../../common/form/Choice';
import { Fields } from '../../common/form/Field';
import { AmountInput } from './AmountInput';
import { Covers } from './Covers';

/** Total and Base mode: the amount, what it is of, and the area that the mix covers. */
export function AmountFields({ density, width }) {
  const name = useCalculator(({ input }) => amountFieldOf(input));
  const offersGiven = useCalculator(
    ({ input }) => MODES[input.mode].byComponent === true && input.hardenerParts !== 0,
  );
  return (
    <View style={controlStyles.field}>
      <Fields names={[name]}>
        {offersGiven && (
          <Choice name="given" labelled labels={strings.amounts} face={TintFace} width={116} />
        )}
        <AmountInput key={name} name={name} density={density} />
      </Fields>
      <Covers width={width} />
    </View>
  );
}
