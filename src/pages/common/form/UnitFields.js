import { FieldRow } from '../../../components/fields/FieldRow';
import { Select, optionsOf } from '../../../components/Select/Select';
import { DECIMALS } from '../../../utils/fields/limits';
import { UNIT_NAMES } from '../../../utils/mix/units';
import { strings } from '../../../utils/words/strings';
import { useFormValue, useRecipe } from './RecipeContext';

const UNIT_OPTIONS = optionsOf(UNIT_NAMES);
const DECIMALS_OPTIONS = optionsOf(DECIMALS);

export function UnitFields() {
  const { setField, setUnit, idPrefix } = useRecipe();
  const unit = useFormValue('unit');
  const decimals = useFormValue('decimals');
  return (
    <FieldRow>
      <Select
        testID={`${idPrefix}-unit`}
        label={strings.fields.unit}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={setUnit}
      />
      <Select
        testID={`${idPrefix}-decimals`}
        label={strings.fields.decimals}
        options={DECIMALS_OPTIONS}
        value={String(decimals)}
        onChange={(picked) => setField('decimals', Number(picked))}
      />
    </FieldRow>
  );
}
