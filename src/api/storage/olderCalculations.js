import { asForm } from '../../utils/calculator/remembered';
import { INPUT_FIELDS } from '../../utils/fields/fields';
import { isValid } from '../../utils/fields/kinds';
import { ONE_ANSWER, oneAnswerOf, wasAnswered } from '../../utils/fields/olderRows';
import { PARAMETER_NAMES, pickParameters } from '../../utils/fields/parameters';
import { asMaterial } from '../../utils/fields/rowChecks';
import { readForm } from '../../utils/forms/form';
import { recipeForm } from '../../utils/forms/recipeForm';
import { baseToType } from '../../utils/mix/batches';
import { calculateMix } from '../../utils/mix/mix';
import { isByKits } from '../../utils/mix/modes';
import { ANSWERS, EXTRAS, EXTRA_NAMES, hasShares, sameRatio } from '../../utils/mix/recipe';
import { formatNumber } from '../../utils/numbers/decimal';

// The migration steps for the calculation that the settings remember. A damaged one must pass
// through without an error: it is dropped when it is read.

const markOf = ({ mark }) => (mark === ',' ? ',' : '.');

/** How version 3's `basisFor` named a component that the answer about the coverage was for. */
const lineFor = (name, { additiveMeasure, additiveName }) =>
  name === 'additive' ? JSON.stringify([additiveMeasure, String(additiveName ?? '').trim()]) : name;

/** A version 2 form took its kit from the material, and did not note what its answer was about. */
function formTo3(form, material, mark) {
  const answered = material?.[ONE_ANSWER] ? material : form;
  return {
    ...form,
    ...(material && { decimals: material.decimals }),
    kitUnit: form.unit,
    kitSize: material?.kitSize ? formatNumber(material.kitSize, mark) : null,
    basisFor: EXTRA_NAMES.filter((name) => wasAnswered(name, answered))
      .map((name) => lineFor(name, answered))
      .join('\n'),
  };
}

export function calculationTo3(settings) {
  const { form, ownCustom, material, wasAway } = settings.calculation ?? {};
  if (!form || form.kitUnit !== undefined) return settings;
  const calculation = {
    ...settings.calculation,
    form: formTo3(form, asMaterial(material), markOf(settings.calculation)),
    ownCustom: ownCustom && formTo3(ownCustom),
    stale: wasAway ? PARAMETER_NAMES : [],
  };
  return { ...settings, calculation };
}

/** The one answer goes to the components that it named. For the others the material's stands. */
function formTo4(older, material) {
  const form = { ...older };
  const named = String(older.basisFor).split('\n');
  for (const name of EXTRA_NAMES) {
    const { counted } = EXTRAS[name];
    const line = lineFor(name, older);
    const materials = material && lineFor(name, material) === line ? material[counted] : null;
    form[counted] = (named.includes(line) ? oneAnswerOf(older) : null) ?? materials;
  }
  for (const name of [ONE_ANSWER, 'basisFor', 'kitRatio']) delete form[name];
  return form;
}

/** The base amount that gives a version 3 form's kits, or null if it showed no amounts. */
function baseOfKits(older, material, mark) {
  const form = asForm(older, mark, mark);
  const values = form && readForm(INPUT_FIELDS, form, mark).values;
  if (!values?.kits || !values.kitSize || !hasShares(values)) return null;
  const [baseParts, hardenerParts] = String(older.kitRatio).split(':').map(Number);
  const held = older.kitRatio ? { baseParts, hardenerParts } : material;
  const isRatio = ['baseParts', 'hardenerParts'].every((name) =>
    isValid(INPUT_FIELDS[name], held[name]),
  );
  return isRatio && sameRatio(values, held)
    ? formatNumber(baseToType(calculateMix(values), values), mark)
    : null;
}

/** Version 3 could show a record's own kit. Those kits become their base amount. */
function materialsKit(older, material, mark) {
  const kit = pickParameters(['kit'], recipeForm(material, mark));
  const isSame = !older.kitRatio && older.kitSize === kit.kitSize && older.kitUnit === kit.kitUnit;
  return isSame || !isByKits(older)
    ? kit
    : { ...kit, given: 'base', kits: null, baseAmount: baseOfKits(older, material, mark) };
}

export function calculationTo4(settings) {
  const { form, ownCustom, stale } = settings.calculation ?? {};
  if (!form || form.thinnerCounted !== undefined) return settings;
  const material = asMaterial(settings.calculation.material);
  const calculation = {
    ...settings.calculation,
    form: {
      ...formTo4(form, material),
      ...(material && materialsKit(form, material, markOf(settings.calculation))),
    },
    ownCustom: ownCustom && formTo4(ownCustom),
    stale: [stale].flat().flatMap((name) => (name === ONE_ANSWER ? ANSWERS : name)),
  };
  return { ...settings, calculation };
}
