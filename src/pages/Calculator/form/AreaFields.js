import { useShallow } from 'zustand/shallow';
import { decimalMark } from '../../../api/locale';
import { changeForm, useCalculator } from '../../../stores/calculator';
import { INPUT_FIELDS } from '../../../utils/fields/fields';
import { CUSTOM } from '../../../utils/forms/recipeForm';
import { COVERAGE_BASES } from '../../../utils/mix/coverage';
import { calculateMix } from '../../../utils/mix/mix';
import { amountFieldOf } from '../../../utils/mix/modes';
import { extrasIn } from '../../../utils/mix/recipe';
import { formatNumber } from '../../../utils/numbers/decimal';
import { describeCoverageValue, withBasis } from '../../../utils/words/describe';
import { describeTotal } from '../../../utils/words/describePlan';
import { strings } from '../../../utils/words/strings';
import { BasisQuestion } from '../../common/form/BasisQuestion';
import { CoverageField } from '../../common/form/CoverageField';
import { FieldInput, Fields } from '../../common/form/Field';
import { AmountInput } from './AmountInput';
import { Batches } from './Batches';
import { RestoreButtons } from './RestoreButtons';

const words = strings.calculator;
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
  const outcomes = useCalculator(useShallow(selectOutcomes));
  const isDue = useCalculator((state) => state.lacksOnlyBasis);
  return <BasisQuestion selectValues={selectInput} outcomes={outcomes} isDue={isDue} />;
}

const DEFAULTS = { coats: 'defaultCoats', wastePct: 'defaultWastePct' };
const defaultText = (material, name) => formatNumber(material[DEFAULTS[name]], decimalMark);

/** The material's own value, with its unit, for each of coats and waste that differs from it. */
function selectChanged({ material, input }) {
  const names = material === CUSTOM ? [] : Object.keys(DEFAULTS);
  const withUnit = (name) =>
    [defaultText(material, name), INPUT_FIELDS[name].unit?.()].join(' ').trim();
  return Object.fromEntries(
    names
      .filter((name) => input[name] !== material[DEFAULTS[name]])
      .map((name) => [name, withUnit(name)]),
  );
}

function selectHint({ material, input }) {
  if (material === CUSTOM) return null;
  const coverage = describeCoverageValue(material, decimalMark);
  return words.wasteOnTop(withBasis(coverage, { ...input, coverageBasis: material.coverageBasis }));
}

/** Area mode: the job, its coverage, and the batches that it comes to. */
export function AreaFields({ density }) {
  const material = useCalculator((state) => state.material);
  const name = useCalculator(({ input }) => amountFieldOf(input));
  const changed = useCalculator(useShallow(selectChanged));
  return (
    <>
      <Fields names={[name, 'coats', 'wastePct']} hint={useCalculator(selectHint)}>
        <AmountInput key={name} name={name} density={density} />
        <FieldInput name="coats" width={56} marked={'coats' in changed} />
        <FieldInput name="wastePct" width={72} marked={'wastePct' in changed} />
      </Fields>
      {material === CUSTOM && <CoverageField />}
      {(material === CUSTOM || material.coverageBasis === null) && <AskBasis />}
      <Batches />
      <RestoreButtons
        changes={changed}
        onRestore={(each) => changeForm({ [each]: defaultText(material, each) })}
      />
    </>
  );
}
