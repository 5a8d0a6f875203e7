import { memo } from 'react';
import { useCalculator } from '../../../stores/calculator';
import { isByArea } from '../../../utils/mix/modes';
import { useIsCustom } from '../binding';
import { AmountFields } from './AmountFields';
import { AreaFields } from './AreaFields';
import { CustomRecipe } from './CustomRecipe';
import { ModeSelector } from './ModeSelector';
import { Notices } from './Notices';
import { PresetRecipe } from './PresetRecipe';

export const CalculatorForm = memo(function CalculatorForm({ density, width }) {
  const byArea = useCalculator(({ form }) => isByArea(form));
  return (
    <>
      <Notices />
      <ModeSelector />
      {byArea ? <AreaFields density={density} /> : <AmountFields density={density} width={width} />}
      {useIsCustom() ? <CustomRecipe /> : <PresetRecipe />}
    </>
  );
});
