import { changeForm, useCalculator } from '../../stores/calculator';
import { INPUT_FIELDS } from '../../utils/fields/fields';
import { CUSTOM } from '../../utils/forms/recipeForm';

/** The calculator's value for FormContext. */
export const BINDING = {
  fields: INPUT_FIELDS,
  store: useCalculator,
  change: changeForm,
  idPrefix: 'input',
};

export const useIsCustom = () => useCalculator(({ material }) => material === CUSTOM);
