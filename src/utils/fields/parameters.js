import { EXTRA_NAMES, measureOf } from '../mix/recipe';
import { sameFamily } from '../mix/units';
import { PARAMETER_FIELDS } from './fields';

// The one place that says how two recipes differ. A parameter is one or more fields that mean
// something only together, such as a coverage's figure and its unit.

/** Each parameter's fields, as `{ name, ...entry }`. */
export const PARAMETERS = {};
for (const [name, field] of Object.entries(PARAMETER_FIELDS)) {
  (PARAMETERS[field.parameter ?? name] ??= []).push({ name, ...field });
}

export const PARAMETER_NAMES = Object.keys(PARAMETERS);

export const shapesAmounts = ({ shapesIf }, input) => shapesIf?.(input) ?? true;

/** Those of `parameters` that shape the amounts of this calculation, and so are on its screen. */
export const shaping = (parameters, input) =>
  parameters.filter((parameter) =>
    PARAMETERS[parameter].some((field) => shapesAmounts(field, input)),
  );

/** The fields of one parameter that differ. 0 % of thinner does not differ from 0 parts. */
export function differingFields(parameter, a, b) {
  const numbers = PARAMETERS[parameter].filter(({ kind }) => kind === 'number');
  const figureOf = (recipe) => numbers.reduce((found, { name }) => found ?? recipe[name], null);
  const isAbsent = numbers.length > 0 && !figureOf(a) && figureOf(a) === figureOf(b);
  return PARAMETERS[parameter].filter(
    ({ name, kind, unitOf }) =>
      (!isAbsent || kind === 'text') &&
      !(unitOf && a[unitOf] === null && b[unitOf] === null) &&
      (a[name] ?? null) !== (b[name] ?? null),
  );
}

/** The names of the parameters in which two sets of values differ. */
export const differences = (a, b) =>
  PARAMETER_NAMES.filter((parameter) => differingFields(parameter, a, b).length > 0);

/** Parts are on the ratio's scale: where 4 : 1 : 1 becomes 100 : 25, a thinner of 1 part cannot stay. */
function withSameScale(parameters, a, b) {
  if (differingFields('ratio', a, b).length === 0) return parameters;
  const onItsScale = [
    'ratio',
    ...EXTRA_NAMES.filter((name) => [a, b].some((of) => measureOf(name, of) === 'parts')),
  ];
  if (!parameters.some((parameter) => onItsScale.includes(parameter))) return parameters;
  return PARAMETER_NAMES.filter((each) => parameters.includes(each) || onItsScale.includes(each));
}

/** An answer about Sand says nothing of Accelerator, so it moves only together with its name. */
function withAnswerOfName(parameters, a, b) {
  if (a.additiveName === b.additiveName) return parameters;
  const others = parameters.filter((parameter) => parameter !== 'additiveCounted');
  return others.includes('additive') ? [...others, 'additiveCounted'] : others;
}

/** The parameters that `target` has to take from `source`, for these to keep their meaning. */
export const withLinked = (parameters, target, source) =>
  withAnswerOfName(withSameScale(parameters, target, source), target, source);

/** Which of its own changes a `copy` keeps, when what it copied is edited from `before` to `after`. */
export function keptThroughEdit(before, after, copy) {
  if (!sameFamily(before.unit, after.unit)) return [];
  const changedIn = (recipe) => withAnswerOfName(differences(before, recipe), before, recipe);
  const edited = withLinked(changedIn(after), copy, after);
  return changedIn(copy).filter((parameter) => !edited.includes(parameter));
}

function pickNames(parameters, source, nameOf, newNameOf) {
  const picked = {};
  for (const field of parameters.flatMap((parameter) => PARAMETERS[parameter])) {
    if (nameOf(field) in source) picked[newNameOf(field)] = source[nameOf(field)];
    if (field.companion in source) picked[field.companion] = source[field.companion];
  }
  return picked;
}

const inCalculation = ({ name }) => name;
const inMaterial = ({ name, onMaterial }) => onMaterial ?? name;

/** The part of a calculation, or of its form, that holds these parameters. */
export const pickParameters = (parameters, source) =>
  pickNames(parameters, source, inCalculation, inCalculation);

/** The same under a material's names, such as `defaultCoats` for `coats`. */
export const pickForMaterial = (parameters, source) =>
  pickNames(parameters, source, inCalculation, inMaterial);

/** A material's parameters under a calculation's names. */
export const parametersOf = (material) =>
  pickNames(PARAMETER_NAMES, material, inMaterial, inCalculation);

export const recipeDifferences = (a, b) => differences(parametersOf(a), parametersOf(b));

/** `material` with the whole recipe of `other`, or with just these `parameters` of it. */
export const withRecipeOf = (material, other, parameters = PARAMETER_NAMES) => ({
  ...material,
  ...pickNames(parameters, other, inMaterial, inMaterial),
});
