import { AMOUNT_FIELDS, MATERIAL_FIELDS, RECIPE_FIELDS } from '../fields/fields';
import { defaultsOf } from '../fields/kinds';
import { COMPONENTS } from '../mix/mix';
import { EXTRAS, EXTRA_NAMES, measureOf, numberOf } from '../mix/recipe';
import { UNITS, sameFamily } from '../mix/units';
import { parseNumber } from '../numbers/parseNumber';
import { strings } from '../words/strings';
import { toForm } from './form';
import { coverageKey } from './recipeChecks';

/** It has no ratio, so that none is ever saved by oversight. */
export const NEW_MATERIAL = { ...defaultsOf(MATERIAL_FIELDS), id: null };

export const CUSTOM = { ...NEW_MATERIAL, name: strings.custom, baseParts: 2, hardenerParts: 1 };

/** A recipe as a form. What has been saved counts as picked and vouched for; a blank does not. */
export const recipeForm = (recipe, mark) => ({
  ...toForm(RECIPE_FIELDS, recipe, mark),
  decimalsPicked: recipe.id !== null,
  confirmedCoverage: coverageKey(recipe.coveragePerCoat, recipe.coverageUnit),
});

/** Whether going to `unit` would relabel a ratio that differs from `blank`'s, or drop a coverage. */
export const needsNewRatio = (form, unit, blank) =>
  !sameFamily(form.unit, unit) &&
  (Boolean(form.coveragePerCoat) ||
    COMPONENTS.some((name) => {
      const typed = numberOf(name, form);
      return typed && typed !== String(numberOf(name, blank));
    }));

/** What follows from a new unit. A typed coverage keeps its meaning, or is dropped. */
function followUnit(form, unit) {
  const { decimals, coverageUnit } = UNITS[unit];
  const changes = form.decimalsPicked ? {} : { decimals };
  if (!sameFamily(form.unit, unit)) {
    return { ...changes, coverageUnit, coveragePerCoat: null, coverageBasis: null };
  }
  const untouched = !form.coveragePerCoat && form.coverageUnit === UNITS[form.unit].coverageUnit;
  return untouched ? { ...changes, coverageUnit } : changes;
}

/** What follows from a new measure: 10 % never becomes 10 parts, so only a 0 is kept. */
function followMeasure(form, name, measure) {
  const typed = numberOf(name, form);
  const isZero = typed !== null && (typed.trim() === '' || parseNumber(typed, '.').value === 0);
  return {
    [EXTRAS[name][measureOf(name, form)]]: null,
    [EXTRAS[name][measure]]: isZero ? '0' : null,
  };
}

const MEASURED = Object.entries({ ...MATERIAL_FIELDS, ...AMOUNT_FIELDS }).filter(
  ([, field]) => field.unit,
);

/** `next`, without the amounts that `form` had in another unit: 500 g never becomes 500 kg. */
export function clearOtherUnits(form, next) {
  const stale = MEASURED.filter(([name, { unit }]) => next[name] && unit(form) !== unit(next));
  return { ...next, ...Object.fromEntries(stale.map(([name]) => [name, null])) };
}

/** A form after the user's `changes`, with all that follows from them. */
export function withChanges(form, changes) {
  const next = { ...form };
  const differs = (name) => name in changes && changes[name] !== form[name];
  if (differs('unit')) Object.assign(next, followUnit(form, changes.unit));
  if ('decimals' in changes) next.decimalsPicked = true;
  for (const name of EXTRA_NAMES) {
    const { measure } = EXTRAS[name];
    if (differs(measure)) Object.assign(next, followMeasure(form, name, changes[measure]));
  }
  return clearOtherUnits(form, Object.assign(next, changes));
}
