import { useShallow } from 'zustand/shallow';
import { decimalMark } from '../../../api/locale';
import { useCalculator } from '../../../stores/calculator';
import { CUSTOM } from '../../../utils/forms/recipeForm';
import { COVERAGE_BASES } from '../../../utils/mix/coverage';
import { calculateMix } from '../../../utils/mix/mix';
import { extrasIn } from '../../../utils/mix/recipe';
import { describeConvertedCoverage, describeThickness } from '../../../utils/words/describe';
import { describeTotal } from '../../../utils/words/describePlan';
import { strings } from '../../../utils/words/strings';
import { BasisQuestion } from '../../common/form/BasisQuestion';
import { FieldInput, Fields } from '../../common/form/Field';
import { InputWithUnit } from '../../common/form/InputWithUnit';
import { Batches } from './Batches';

const selectInput = ({ input }) => input;

/** Each answer's total, once the answer is all that may be missing. */
function selectOutcomes({ input, lacksOnlyBasis, mix }) {
  const totalFor = (coverageBasis) =>
    (mix || lacksOnlyBasis) && extrasIn(input).length > 0
      ? describeTotal(calculateMix({ ...input, coverageBasis }), input, decimalMark)
      : strings.noAmount;
  return Object.fromEntries(COVERAGE_BASES.map((basis) => [basis, totalFor(basis)]));
}

function AskBasis() {
  return (
    <BasisQuestion
      selectValues={selectInput}
      outcomes={useCalculator(useShallow(selectOutcomes))}
      isDue={useCalculator((state) => state.lacksOnlyBasis)}
      marked={useCalculator(({ changed }) => changed.includes('coverageBasis'))}
    />
  );
}

/** Custom's coverage has had no editor to check it in, so it is also shown another way. */
function selectHint({ material, input }) {
  if (material !== CUSTOM) return null;
  const converted =
    input.coveragePerCoat && strings.form.converted(describeConvertedCoverage(input, decimalMark));
  return [converted, strings.plan.inCustom].filter(Boolean).join(' ');
}

/** Area mode's coverage and thickness, and the batches that the job comes to. */
export function AreaFields() {
  const quotedAt = useCalculator(({ input }) => describeThickness(input, decimalMark));
  const names = quotedAt ? ['coveragePerCoat', 'thickness'] : ['coveragePerCoat'];
  return (
    <>
      <Fields names={names} hint={useCalculator(selectHint)}>
        <InputWithUnit
          name="coveragePerCoat"
          unit="coverageUnit"
          label={quotedAt && strings.form.coverageAt(quotedAt)}
          width={170}
        />
        {quotedAt && <FieldInput name="thickness" />}
      </Fields>
      <AskBasis />
      <Batches />
    </>
  );
}
