import { JOB_FIELDS, MATERIAL_FIELDS, RECIPE_FIELDS } from '../fields/fields';
import { defaultsOf } from '../fields/kinds';
import { PARAMETERS, PARAMETER_NAMES } from '../fields/parameters';
import { ANSWERS, EXTRAS, EXTRA_NAMES, shareField } from '../mix/recipe';
import { UNITS, sameFamily } from '../mix/units';
import { parseNumber } from '../numbers/parseNumber';
import { strings } from '../words/strings';
import { coverageKey } from './coverageCheck';
import { toForm } from './form';

/** It has no ratio, so that a default one is never used or saved by oversight. */
export const NEW_MATERIAL = { ...defaultsOf(MATERIAL_FIELDS), id: null };

export const CUSTOM = { ...NEW_MATERIAL, name: strings.custom };

/** A recipe as a form. What has been saved counts as picked and vouched for. */
export const recipeForm = (recipe, mark) => ({
  ...toForm(RECIPE_FIELDS, recipe, mark),
  decimalsPicked: recipe.id !== null,
  confirmedCoverage: coverageKey(recipe),
});

const isBlank = (text) => text === null || text.trim() === '';
const isZero = (text) => text !== null && (isBlank(text) || parseNumber(text, '.').value === 0);

/** A parameter's fields that hold a figure by weight or by volume. A thinner of 0 is 0 either way. */
const figuresIn = (parameter, form) =>
  PARAMETERS[parameter].filter(
    ({ name, kind, whenEmpty }) =>
      name in RECIPE_FIELDS &&
      kind === 'number' &&
      !isBlank(form[name]) &&
      !(whenEmpty === 0 && isZero(form[name])),
  );

/** The parameters that going to `unit` empties. None, if all it holds is the first start's 2 : 1. */
export function emptiedByUnit(form, unit) {
  if (sameFamily(form.unit, unit)) return [];
  const typed = PARAMETER_NAMES.filter((parameter) => figuresIn(parameter, form).length > 0);
  return form.hasSampleRatio && typed.join() === 'ratio' ? [] : typed;
}

/** What follows from a new unit. A typed figure keeps its meaning, or is emptied. */
function followUnit(form, unit) {
  const { decimals, coverageUnit } = UNITS[unit];
  const isNewFamily = !sameFamily(form.unit, unit);
  const changes = form.decimalsPicked ? {} : { decimals };
  for (const parameter of emptiedByUnit(form, unit)) {
    for (const { name } of figuresIn(parameter, form)) changes[name] = null;
  }
  if (isNewFamily) for (const name of [...ANSWERS, 'additiveInKit']) changes[name] = null;
  if (isNewFamily || isBlank(form.kitSize)) changes.kitUnit = unit;
  const isUntouched =
    isBlank(form.coveragePerCoat) && form.coverageUnit === UNITS[form.unit].coverageUnit;
  if (isNewFamily || isUntouched) changes.coverageUnit = coverageUnit;
  return changes;
}

/** What follows from a new measure. 10 % never becomes 10 parts, unless the 10 was `lastTyped`. */
function followMeasure(form, name, measure, lastTyped) {
  const field = shareField(name, form);
  const kept = field === lastTyped ? form[field] : null;
  return { [field]: null, [EXTRAS[name][measure]]: isZero(form[field]) ? '0' : kept };
}

const MEASURED = Object.entries(JOB_FIELDS).filter(([, field]) => field.unit);

/** `next`, without the amounts that `form` had in another unit: 500 g never becomes 500 kg. */
export function clearOtherUnits(form, next) {
  const stale = MEASURED.filter(
    ([name, { unit, emptiedBy }]) =>
      next[name] && (unit(form) !== unit(next) || form[emptiedBy] !== next[emptiedBy]),
  );
  return { ...next, ...Object.fromEntries(stale.map(([name]) => [name, null])) };
}

/** The field that these changes are the typing of, or null if they fill in several. */
export function typedField(changes) {
  const names = Object.keys(changes);
  return names.length === 1 ? names[0] : null;
}

/**
 * A form after the user's `changes`, with all that follows from them. People type a number and then
 * pick its unit, so that pick keeps the field that was `lastTyped`, by the change just before.
 */
export function withChanges(form, changes, lastTyped) {
  const next = { ...form };
  const differs = (name) => name in changes && changes[name] !== form[name];
  if (differs('unit')) Object.assign(next, followUnit(form, changes.unit));
  if ('decimals' in changes) next.decimalsPicked = true;
  if ('baseParts' in changes || 'hardenerParts' in changes) next.hasSampleRatio = false;
  for (const name of EXTRA_NAMES) {
    const { measure } = EXTRAS[name];
    if (differs(measure))
      Object.assign(next, followMeasure(form, name, changes[measure], lastTyped));
  }
  Object.assign(next, changes);
  const picksItsUnit = differs('unit') && JOB_FIELDS[lastTyped]?.unit?.(next) === next.unit;
  return { ...clearOtherUnits(form, next), ...(picksItsUnit && { [lastTyped]: form[lastTyped] }) };
}
