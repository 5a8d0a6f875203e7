import { changeForm, useCalculator } from '../../stores/calculator';
import { INPUT_FIELDS } from '../../utils/fields/fields';
import { CUSTOM } from '../../utils/forms/recipeForm';
import { UNIT_NAMES, unitsLike } from '../../utils/mix/units';

/** A changed parameter marks its fields. With 4 : 1 changed to 5 : 1, that is base parts alone. */
function isMarked({ shownChanges, input, material }, name) {
  const parameter = INPUT_FIELDS[name].parameter ?? name;
  return (
    shownChanges.includes(parameter) && (parameter !== 'ratio' || input[name] !== material[name])
  );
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
