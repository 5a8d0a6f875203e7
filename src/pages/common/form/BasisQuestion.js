import { useState } from 'react';
import { Answers } from '../../../components/fields/Answers';
import { Question } from '../../../components/fields/Question';
import { COVERAGE_BASES } from '../../../utils/mix/coverage';
import { extrasIn } from '../../../utils/mix/recipe';
import { extraName } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { useForm, useFormState, useFormValue } from './FormContext';
import { useTyping } from './typing';

const words = strings.form.basis;

/** A value that stands still while the user types, so that nothing flickers between two keys. */
function useSettled(value) {
  const [settled, setSettled] = useState(value);
  const typing = useTyping((typedIn) => value !== settled && typedIn !== null);
  if (!typing && value !== settled) setSettled(value);
  return typing ? settled : value;
}

/**
 * What the coverage counts. It is asked of a recipe with thinner or additive, and `always` offered
 * in the editor. `selectValues` finds the recipe in the form's state, `outcomes` are each answer's
 * total, and `isDue` says that a result waits only for this.
 */
export function BasisQuestion({ selectValues, always, outcomes, isDue = true }) {
  const { change, idPrefix } = useForm();
  const basis = useFormValue('coverageBasis');
  const hasCoverage = useSettled(
    useFormState((state) => selectValues(state).coveragePerCoat !== null),
  );
  const extras = useSettled(useFormState((state) => extrasIn(selectValues(state)).join()));
  const additiveName = useSettled(useFormState((state) => selectValues(state).additiveName));
  const due = useSettled(isDue);
  if (!hasCoverage || !(extras || always)) return null;

  const names = extras && extras.split(',').map((name) => extraName(name, { additiveName }));
  const question = extras ? words.question(names) : words.optional;
  // Data sheets usually leave thinner out, but count a filler in.
  const labels = { ...words, ...(extras === 'thinner' && { unthinned: words.unthinnedAsUsual }) };
  const open = basis === null && extras !== '';
  return (
    <Question
      testID={`${idPrefix}-coverage-question`}
      text={question}
      open={open}
      blocks={open && due}
    >
      <Answers
        label={question}
        options={COVERAGE_BASES.map((value) => ({
          value,
          label: labels[value],
          outcome: outcomes?.[value],
          testID: `${idPrefix}-coverage-${value}`,
        }))}
        value={basis}
        onChange={(coverageBasis) => change({ coverageBasis })}
      />
    </Question>
  );
}
