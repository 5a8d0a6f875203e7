import { memo } from 'react';
import { useCalculator } from '../../../stores/calculator';
import { CUSTOM } from '../../../utils/forms/recipeForm';
import { isByArea } from '../../../utils/mix/modes';
import { AmountFields } from './AmountFields';
import { AreaFields } from './AreaFields';
import { CustomRecipe } from './CustomRecipe';
import { ModeSelector } from './ModeSelector';
import { Notices } from './Notices';
import { PresetRecipe } from './PresetRecipe';

export const CalculatorForm = memo(function CalculatorForm({ compact, width }) {
  const byArea = useCalculator(({ form }) => isByArea(form));
  const isCustom = useCalculator(({ material }) => material === CUSTOM);
  return (
    <>
      <Notices />
      <ModeSelector />
      <AmountFields compact={compact} width={width} />
      {byArea && <AreaFields />}
      {isCustom ? <CustomRecipe /> : <PresetRecipe />}
    </>
  );
});
