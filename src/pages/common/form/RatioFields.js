import { UnitFace } from '../../../components/Select/faces';
import { EXTRAS, EXTRA_NAMES, measureOf, shareField } from '../../../utils/mix/recipe';
import { describeMeasure } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { Choice } from './Choice';
import { FieldInput, Fields } from './Field';
import { useFormState, useFormValue } from './FormContext';

const words = strings.form;
const RATIO = ['baseParts', 'hardenerParts'];
const END_WIDTH = { '%': 48, parts: 70 };

/** The names of the fields that hold thinner and additive, in their present measures. */
export const useExtraFields = () =>
  useFormState(({ form }) => EXTRA_NAMES.map((name) => shareField(name, form)).join()).split(',');

export function RatioFields() {
  const measure = describeMeasure(useFormValue('unit'));
  const single = useFormState(({ readings }) => readings.hardenerParts.value === 0);
  return (
    <Fields names={RATIO} hint={(single ? words.singleComponent : words.ratioHint)(measure)} />
  );
}

function ExtraInput({ extra }) {
  const measure = useFormState(({ form }) => measureOf(extra, form));
  return (
    <FieldInput
      name={EXTRAS[extra][measure]}
      suffix={measure}
      endWidth={END_WIDTH[measure]}
      end={<Choice name={EXTRAS[extra].measure} face={UnitFace} />}
    />
  );
}

/** Thinner and additive, each in % or in parts. */
export function ExtraFields() {
  return (
    <Fields names={useExtraFields()} hint={words.extrasHint}>
      {EXTRA_NAMES.map((extra) => (
        <ExtraInput key={extra} extra={extra} />
      ))}
    </Fields>
  );
}
