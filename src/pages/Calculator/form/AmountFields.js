import { View } from 'react-native';
import { controlStyles } from '../../../components/fields/controlStyles';
import { MarkedFace, TintFace } from '../../../components/Select/faces';
import { useCalculator } from '../../../stores/calculator';
import { amountFieldOf, isByArea } from '../../../utils/mix/modes';
import { Choice } from '../../common/form/Choice';
import { FieldInput, Fields } from '../../common/form/Field';
import { FieldMessage } from '../../common/form/FieldMessage';
import { AmountInput, amountHeight } from './AmountInput';
import { Covers } from './Covers';
import { KitContents } from './KitContents';

const selectStarts = ({ starts }) => starts;

/** Starting from the hardener is marked, as it lasts for one batch only. */
function GivenChoice() {
  const face = useCalculator(({ input }) => (input.given === 'hardener' ? MarkedFace : TintFace));
  return <Choice name="given" labelled selectOptions={selectStarts} face={face} width={116} />;
}

/** The one amount input of all modes, between what it is of and Area's coats and waste. */
export function AmountFields({ compact, width }) {
  const name = useCalculator(({ input }) => amountFieldOf(input));
  const byArea = useCalculator(({ input }) => isByArea(input));
  const offersGiven = useCalculator(
    ({ input, starts }) => input.mode === 'base' && starts.length > 1,
  );
  return (
    <View style={controlStyles.field}>
      <Fields names={byArea ? [name, 'coats', 'wastePct'] : [name]} height={amountHeight(compact)}>
        {offersGiven && <GivenChoice />}
        <AmountInput name={name} />
        {byArea && <FieldInput name="coats" width={56} />}
        {byArea && <FieldInput name="wastePct" width={82} />}
      </Fields>
      <FieldMessage name="kitSize" />
      <KitContents />
      <Covers width={width} />
    </View>
  );
}
