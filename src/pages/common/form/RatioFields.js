import { useStore } from 'zustand';
import { decimalMark } from '../../../api/locale';
import { FieldRow } from '../../../components/fields/FieldRow';
import { readNumber } from '../../../utils/fields/readFields';
import { describeMeasure } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { NumberField } from './NumberField';
import { useFormValue, useRecipe } from './RecipeContext';

const isSingleComponent = ({ form }) =>
  readNumber('hardenerParts', form.hardenerParts, decimalMark).value === 0;

export function RatioFields({ additiveLabel }) {
  const measure = describeMeasure(useFormValue('unit'));
  const single = useStore(useRecipe().store, isSingleComponent);
  return (
    <>
      <FieldRow hint={(single ? strings.form.singleComponent : strings.form.ratioHint)(measure)}>
        <NumberField field="baseParts" id="base-parts" />
        <NumberField field="hardenerParts" id="hardener-parts" />
      </FieldRow>
      <FieldRow hint={strings.form.extrasHint}>
        <NumberField field="thinnerPct" id="thinner" suffix="%" />
        <NumberField field="additivePct" id="additive" suffix="%" label={additiveLabel} />
      </FieldRow>
    </>
  );
}
