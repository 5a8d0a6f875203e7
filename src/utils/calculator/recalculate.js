import { INPUT_FIELDS, RECIPE_FIELDS } from '../fields/fields';
import { isEdited, toForm } from '../forms/form';
import { CUSTOM, recipeForm } from '../forms/recipeForm';
import { sameCoverage } from '../mix/coverage';
import { isByArea } from '../mix/modes';
import { extrasIn } from '../mix/recipe';
import { isolate } from '../words/isolate';
import { strings } from '../words/strings';
import { visit } from './calculation';

const { notices } = strings.calculator;

/** What the record's coverage counted, if that made any difference to its amounts. */
const basisOf = (input) =>
  input.coveragePerCoat !== null && extrasIn(input).length > 0 ? input.coverageBasis : null;

/** Why a record's material cannot give its amounts, as a key of `notices`; null if it can. */
function obstacleIn({ stored, deleted }, inputs) {
  if (!stored) return deleted ? 'deleted' : 'unreadable';
  if (stored.unit !== inputs.unit) return 'otherUnit';
  if (!isByArea(inputs)) return null;
  const bases = [stored.coverageBasis, basisOf(inputs)];
  const basisFits = bases.includes(null) || bases[0] === bases[1];
  return basisFits && sameCoverage(stored, inputs) ? null : 'otherCoverage';
}

/** The record's values, with the material's for whatever played no part in them. */
const onMaterial = (inputs, material) => ({
  ...inputs,
  additiveName: extrasIn(inputs).includes('additive') ? inputs.additiveName : material.additiveName,
  coveragePerCoat: material.coveragePerCoat,
  coverageUnit: material.coverageUnit,
  coverageBasis: material.coverageBasis ?? (isByArea(inputs) ? basisOf(inputs) : null),
});

function formFor(values, material, mark) {
  const coats = values.coats ?? material.defaultCoats;
  const wastePct = values.wastePct ?? material.defaultWastePct;
  return {
    ...toForm(INPUT_FIELDS, { ...values, coats, wastePct }, mark),
    ...recipeForm(values, mark),
  };
}

/** Shows a record's recipe in Custom, whose own recipe is put aside unless it is the same. */
function inCustom(calculation, inputs, notice, mark) {
  const form = formFor({ ...inputs, coverageBasis: basisOf(inputs), kitSize: null }, CUSTOM, mark);
  const next = visit(calculation, CUSTOM, form);
  // Where the record had no use for an answer, Custom's own may stand.
  const asOwn = { ...form, coverageBasis: form.coverageBasis ?? next.ownCustom.coverageBasis };
  return isEdited(RECIPE_FIELDS, asOwn, next.ownCustom)
    ? { ...next, notice: notices.ownKept(notice ?? notices.ofRecord) }
    : { ...next, form: asOwn, notice, ownCustom: null };
}

function open(calculation, { materialId, materialName, inputs }, found, mark) {
  if (materialId === null) return inCustom(calculation, inputs, null, mark);
  const obstacle = obstacleIn(found, inputs);
  if (obstacle) {
    return inCustom(
      calculation,
      inputs,
      notices.custom(notices[obstacle](isolate(materialName))),
      mark,
    );
  }
  return visit(
    calculation,
    found.stored,
    formFor(onMaterial(inputs, found.stored), found.stored, mark),
  );
}

/** Opens a record's calculation, on its material if that was `found` and can give its amounts. */
export const recalculate = (calculation, record, found, mark) => ({
  ...open(calculation, record, found, mark),
  job: { projectName: record.projectName, colorCode: record.colorCode },
});
