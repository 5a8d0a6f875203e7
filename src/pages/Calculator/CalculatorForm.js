import { memo } from 'react';
import { decimalMark } from '../../api/locale';
import { FieldRow } from '../../components/fields/FieldRow';
import { setField, setUnit, useCalculator } from '../../stores/calculator';
import { AMOUNT_FIELD } from '../../utils/fields/limits';
import { CUSTOM } from '../../utils/fields/recipeForm';
import { describeCoverage } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';
import { CoverageFields } from '../common/form/CoverageFields';
import { NumberField } from '../common/form/NumberField';
import { RatioFields } from '../common/form/RatioFields';
import { RecipeContext } from '../common/form/RecipeContext';
import { UnitFields } from '../common/form/UnitFields';
import { MaterialPicker } from './MaterialPicker';
import { ModeSelector } from './ModeSelector';

const RECIPE = { store: useCalculator, setField, setUnit, idPrefix: 'input' };

export const CalculatorForm = memo(function CalculatorForm() {
  const material = useCalculator((state) => state.material);
  const mode = useCalculator(({ form }) => form.mode);
  const unit = useCalculator(({ form }) => form.unit);
  const additiveName = useCalculator(({ form }) => form.additiveName);
  const custom = material === CUSTOM;

  return (
    <RecipeContext value={RECIPE}>
      <MaterialPicker />
      <ModeSelector mode={mode} material={material} />
      {mode === 'area' ? (
        <>
          <FieldRow hint={!custom && describeCoverage(material, decimalMark)}>
            <NumberField field="areaM2" id="area" suffix="m²" width={104} />
            <NumberField field="coats" id="coats" width={74} />
            <NumberField
              field="wastePct"
              id="waste"
              label={strings.form.waste}
              suffix="%"
              width={96}
            />
          </FieldRow>
          {custom && <CoverageFields />}
        </>
      ) : (
        <NumberField key={mode} field={AMOUNT_FIELD[mode]} id={mode} suffix={unit} />
      )}
      <RatioFields additiveLabel={additiveName ?? undefined} />
      {custom && <UnitFields />}
    </RecipeContext>
  );
});
