import { useState } from 'react';
import { useShallow } from 'zustand/shallow';
import { EXTRAS, extrasIn, hasExtra, isCounted } from '../../../utils/mix/recipe';
import { describeCounted, extraName } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { useForm, useFormState } from './FormContext';
import { useSettled } from './typing';
import { AnsweredLine, YesOrNo } from './YesOrNo';

const words = strings.form.counted;

const ASKING_ORDER = ['additive', 'thinner'];

/** The `extra` to ask about, with its `question`, or else the `answers` as a sentence. */
function nextFor(recipe, askedAgain) {
  if (recipe.coveragePerCoat === null) return {};
  const extra = ASKING_ORDER.filter((name) => hasExtra(name, recipe)).find(
    (name) => isCounted(name, recipe) === null || askedAgain.includes(name),
  );
  return extra
    ? { extra, question: words.question(extraName(extra, recipe)) }
    : { answers: describeCounted(recipe) };
}

/**
 * Asks whether the coverage counts the additive, and then the thinner. `selectRecipe` finds the
 * recipe in the form's state, and `selectOutcome(state, changes)` what an answer would come to.
 * `isDue` says that nothing else has to be typed first.
 */
export function CoverageQuestion({ selectRecipe, selectOutcome, isDue = true, marked }) {
  const { store, idPrefix } = useForm();
  const testID = `${idPrefix}-coverage`;
  const [askedAgain, setAskedAgain] = useState([]);
  const { extra, question, answers } = useSettled(
    useFormState(useShallow((state) => nextFor(selectRecipe(state), askedAgain))),
  );
  const due = useSettled(isDue);
  const name = extra && EXTRAS[extra].counted;
  const ifOnTop = useFormState((state) => name && selectOutcome?.(state, { [name]: false }));
  const ifCounted = useFormState((state) => name && selectOutcome?.(state, { [name]: true }));

  if (answers) {
    return (
      <AnsweredLine
        testID={testID}
        text={answers}
        marked={marked}
        spokenChange={words.change}
        onChange={() => setAskedAgain(extrasIn(selectRecipe(store.getState())))}
      />
    );
  }
  if (!extra) return null;
  return (
    <YesOrNo
      key={name}
      name={name}
      testID={`${testID}-question`}
      text={question}
      blocks={askedAgain.includes(extra) || due}
      options={[
        { value: false, label: words.no[extra], outcome: ifOnTop, testID: `${testID}-unthinned` },
        { value: true, label: words.yes, outcome: ifCounted, testID: `${testID}-ready` },
      ]}
      onAnswer={() => setAskedAgain(askedAgain.filter((each) => each !== extra))}
    />
  );
}
