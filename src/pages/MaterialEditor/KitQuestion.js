import { useState } from 'react';
import { useShallow } from 'zustand/shallow';
import { decimalMark } from '../../api/locale';
import { hasKitAndAdditive } from '../../utils/materials/materialForm';
import { hasShares } from '../../utils/mix/recipe';
import { describeKitContents, describeKitSize, extraName } from '../../utils/words/describe';
import { describeAmount, oneKit } from '../../utils/words/describePlan';
import { strings } from '../../utils/words/strings';
import { useFormState } from '../common/form/FormContext';
import { useSettled } from '../common/form/typing';
import { AnsweredLine, YesOrNo } from '../common/form/YesOrNo';

const words = strings.editor.inKit;

function selectTexts({ values }) {
  if (!hasKitAndAdditive(values)) return {};
  const baseIf = (additiveInKit) =>
    hasShares(values) &&
    words.base(describeAmount(oneKit({ ...values, additiveInKit }).base, values, decimalMark));
  return {
    question: words.question(extraName('additive', values), describeKitSize(values, decimalMark)),
    ifInKit: baseIf(true),
    ifAdded: baseIf(false),
    answer: values.additiveInKit !== null && describeKitContents(values),
  };
}

/** Asks whether the kit includes the additive, with the base that each answer gives one kit. */
export function KitQuestion() {
  const [askedAgain, setAskedAgain] = useState(false);
  const { question, ifInKit, ifAdded, answer } = useSettled(useFormState(useShallow(selectTexts)));
  if (!question) return null;
  return answer && !askedAgain ? (
    <AnsweredLine
      testID="material-kit"
      text={answer}
      spokenChange={words.change}
      onChange={() => setAskedAgain(true)}
    />
  ) : (
    <YesOrNo
      name="additiveInKit"
      testID="material-kit-question"
      text={question}
      options={[
        { value: true, label: words.yes, outcome: ifInKit, testID: 'material-kit-with' },
        { value: false, label: words.no, outcome: ifAdded, testID: 'material-kit-without' },
      ]}
      onAnswer={() => setAskedAgain(false)}
    />
  );
}
