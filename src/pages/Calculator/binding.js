import { changeForm, useCalculator } from '../../stores/calculator';
import { INPUT_FIELDS } from '../../utils/fields/fields';
import { CUSTOM } from '../../utils/forms/recipeForm';
import { UNIT_NAMES, unitsLike } from '../../utils/mix/units';

/** A changed setting marks its fields. With 4 : 1 changed to 5 : 1, that is base parts alone. */
function isMarked({ changed, input, material }, name) {
  const setting = INPUT_FIELDS[name].setting ?? name;
  return changed.includes(setting) && (setting !== 'ratio' || input[name] !== material[name]);
}

/** The calculator's value for FormContext. */
export const BINDING = {
  fields: INPUT_FIELDS,
  store: useCalculator,
  change: changeForm,
  idPrefix: 'input',
  isMarked,
  selectUnits: ({ material }) => (material === CUSTOM ? UNIT_NAMES : unitsLike(material.unit)),
};
