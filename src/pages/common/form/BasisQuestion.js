import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Answers } from '../../../components/fields/Answers';
import { Question } from '../../../components/fields/Question';
import { Text } from '../../../components/text/Text';
import { space } from '../../../utils/look/theme';
import { basisForOf } from '../../../utils/mix/basis';
import { COVERAGE_BASES } from '../../../utils/mix/coverage';
import { extrasIn } from '../../../utils/mix/recipe';
import { extraName } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { useForm, useFormState } from './FormContext';
import { endTyping, useSettled } from './typing';

const words = strings.form.basis;

/** The question, or null, as JSON: two texts are equal where two objects would not be. */
function questionIn(recipe) {
  const extras = recipe.coveragePerCoat === null ? [] : extrasIn(recipe);
  const names = extras.map((name) => extraName(name, recipe));
  const question = { names, basisFor: basisForOf(recipe), answer: recipe.coverageBasis };
  return JSON.stringify(extras.length > 0 ? question : null);
}

/**
 * What the coverage counts, for a recipe with thinner or additive. Once answered, it is one line.
 * `selectValues` finds the recipe in the form's state, `outcomes` are each answer's total, and
 * `isDue` says that a result waits only for this.
 */
export function BasisQuestion({ selectValues, outcomes, isDue = true, marked }) {
  const { change, idPrefix } = useForm();
  const [reopened, setReopened] = useState(false);
  const asked = JSON.parse(useSettled(useFormState((state) => questionIn(selectValues(state)))));
  const due = useSettled(isDue);
  if (!asked) return null;

  const { names, basisFor, answer } = asked;
  if (answer && !reopened) {
    return (
      <View style={styles.answered}>
        <Text
          testID={`${idPrefix}-coverage-answer`}
          variant={marked ? 'label' : 'small'}
          tone={marked ? 'notice' : undefined}
          style={styles.answer}
        >
          {words.answered[answer](names)}
        </Text>
        <Button
          testID={`${idPrefix}-coverage-change`}
          variant="link"
          label={words.change}
          spokenLabel={words.spokenChange}
          onPress={() => setReopened(true)}
        />
      </View>
    );
  }

  function onAnswer(coverageBasis) {
    endTyping();
    change({ coverageBasis, basisFor });
    setReopened(false);
  }

  // Data sheets usually leave thinner out, but count a filler in.
  const labels = { ...words, ...(basisFor === 'thinner' && { unthinned: words.unthinnedAsUsual }) };
  return (
    <Question
      testID={`${idPrefix}-coverage-question`}
      anchor="coverageBasis"
      text={words.question(names)}
      blocks={reopened || due}
    >
      <Answers
        label={words.question(names)}
        options={COVERAGE_BASES.map((value) => ({
          value,
          label: labels[value],
          outcome: outcomes?.[value],
          testID: `${idPrefix}-coverage-${value}`,
        }))}
        value={answer}
        onChange={onAnswer}
      />
    </Question>
  );
}

const styles = StyleSheet.create({
  // The button's target takes the gaps above and below, so that the line stays near its field.
  answered: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.m },
  answer: { flexShrink: 1, paddingVertical: space.m },
});
