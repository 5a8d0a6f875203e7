import { decimalMark } from '../../../api/locale';
import { useCalculator } from '../../../stores/calculator';
import { CUSTOM } from '../../../utils/forms/recipeForm';
import { calculateMix } from '../../../utils/mix/mix';
import { ANSWERS, tellsArea } from '../../../utils/mix/recipe';
import { describeConvertedCoverage, describeThickness } from '../../../utils/words/describe';
import { describeAmount } from '../../../utils/words/describePlan';
import { strings } from '../../../utils/words/strings';
import { CoverageQuestion } from '../../common/form/CoverageQuestion';
import { FieldInput, Fields } from '../../common/form/Field';
import { InputWithUnit } from '../../common/form/InputWithUnit';
import { Batches } from './Batches';

const selectInput = ({ input }) => input;

/** The total that an answer gives, once nothing else is missing. */
function selectTotal({ input, isReadable }, answer) {
  const answered = { ...input, ...answer };
  if (!isReadable || !tellsArea(answered)) return null;
  return describeAmount(calculateMix(answered).grandTotal, input, decimalMark);
}

function WhatItCounts() {
  return (
    <CoverageQuestion
      selectRecipe={selectInput}
      selectOutcome={selectTotal}
      isDue={useCalculator((state) => state.isReadable)}
      marked={useCalculator(({ shownChanges }) =>
        ANSWERS.some((name) => shownChanges.includes(name)),
      )}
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
      <WhatItCounts />
      <Batches />
    </>
  );
}
