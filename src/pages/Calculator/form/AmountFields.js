import { Text } from 'react-native';
import { decimalMark } from '../../../api/locale';
import { TintFace } from '../../../components/Select/faces';
import { useCalculator } from '../../../stores/calculator';
import { tellsArea } from '../../../utils/mix/mix';
import { MODES, amountFieldOf } from '../../../utils/mix/modes';
import { describeCovers } from '../../../utils/words/describePlan';
import { strings } from '../../../utils/words/strings';
import { Choice } from '../../common/form/Choice';
import { Fields } from '../../common/form/Field';
import { AmountInput } from './AmountInput';

/** A bare string, so that a keystroke renders no view for it. */
const CoversText = () =>
  useCalculator(({ mix, input }) => tellsArea(input) && describeCovers(mix, input, decimalMark));

/** Total and Base mode: the amount, what it is of, and the area that the mix covers. */
export function AmountFields({ density }) {
  const name = useCalculator(({ input }) => amountFieldOf(input));
  const offersGiven = useCalculator(
    ({ input }) => MODES[input.mode].byComponent === true && input.hardenerParts !== 0,
  );
  const covers = useCalculator(({ input }) => tellsArea(input));
  return (
    <Fields
      names={[name]}
      hint={
        covers && (
          <Text testID="covers">
            <CoversText />
          </Text>
        )
      }
    >
      {offersGiven && (
        <Choice name="given" labelled labels={strings.amounts} face={TintFace} width={116} />
      )}
      <AmountInput key={name} name={name} density={density} />
    </Fields>
  );
}
