import { EXTRA_NAMES, measureOf } from '../mix/recipe';
import { sameFamily } from '../mix/units';
import { SETTING_FIELDS } from './fields';

// The one place that says how two recipes differ. A setting is one or more fields that mean
// something only together, such as a coverage's figure and its unit.

/** Each setting's fields, as `{ name, ...entry }`. */
export const SETTINGS = {};
for (const [name, field] of Object.entries(SETTING_FIELDS)) {
  (SETTINGS[field.setting ?? name] ??= []).push({ name, ...field });
}

export const SETTING_NAMES = Object.keys(SETTINGS);

export const shapesAmounts = ({ shapesIf }, input) => shapesIf?.(input) ?? true;

/** Those of `settings` that shape the amounts of this calculation, and so are on its screen. */
export const shaping = (settings, input) =>
  settings.filter((setting) => SETTINGS[setting].some((field) => shapesAmounts(field, input)));

/** The fields of one setting that differ. 0 % of thinner does not differ from 0 parts, nor no mm from no µm. */
export function differingFields(setting, a, b) {
  const numbers = SETTINGS[setting].filter(({ kind }) => kind === 'number');
  const figureOf = (recipe) => numbers.reduce((found, { name }) => found ?? recipe[name], null);
  const isAbsent = numbers.length > 0 && !figureOf(a) && figureOf(a) === figureOf(b);
  return SETTINGS[setting].filter(
    ({ name, kind, unitOf }) =>
      (!isAbsent || kind === 'text') &&
      !(unitOf && a[unitOf] === null && b[unitOf] === null) &&
      (a[name] ?? null) !== (b[name] ?? null),
  );
}

/** The names of the settings in which two sets of values differ. */
export const differences = (a, b) =>
  SETTING_NAMES.filter((setting) => differingFields(setting, a, b).length > 0);

/** Parts are on the ratio's scale: where 4 : 1 : 1 becomes 100 : 25, a thinner of 1 part cannot stay. */
function withSameScale(settings, a, b) {
  if (differingFields('ratio', a, b).length === 0) return settings;
  const onItsScale = [
    'ratio',
    ...EXTRA_NAMES.filter((name) => [a, b].some((of) => measureOf(name, of) === 'parts')),
  ];
  if (!settings.some((setting) => onItsScale.includes(setting))) return settings;
  return SETTING_NAMES.filter((each) => settings.includes(each) || onItsScale.includes(each));
}

/** An answer about Sand says nothing of Accelerator, so it moves only together with its name. */
function withAnswerOfName(settings, a, b) {
  if (a.additiveName === b.additiveName) return settings;
  const others = settings.filter((setting) => setting !== 'additiveCounted');
  return others.includes('additive') ? [...others, 'additiveCounted'] : others;
}

/** The settings that `target` has to take from `source`, for these to keep their meaning. */
export const withLinked = (settings, target, source) =>
  withAnswerOfName(withSameScale(settings, target, source), target, source);

/** Which of its own changes a `copy` keeps, when what it copied is edited from `before` to `after`. */
export function keptThroughEdit(before, after, copy) {
  if (!sameFamily(before.unit, after.unit)) return [];
  const changedIn = (recipe) => withAnswerOfName(differences(before, recipe), before, recipe);
  const edited = withLinked(changedIn(after), copy, after);
  return changedIn(copy).filter((setting) => !edited.includes(setting));
}

function pickNames(settings, source, nameOf, newNameOf) {
  const picked = {};
  for (const field of settings.flatMap((setting) => SETTINGS[setting])) {
    if (nameOf(field) in source) picked[newNameOf(field)] = source[nameOf(field)];
    if (field.companion in source) picked[field.companion] = source[field.companion];
  }
  return picked;
}

const inCalculation = ({ name }) => name;
const inMaterial = ({ name, onMaterial }) => onMaterial ?? name;

/** The part of a calculation, or of its form, that holds these settings. */
export const pickSettings = (settings, source) =>
  pickNames(settings, source, inCalculation, inCalculation);

/** The same under a material's names, such as `defaultCoats` for `coats`. */
export const pickForMaterial = (settings, source) =>
  pickNames(settings, source, inCalculation, inMaterial);

/** A material's settings under a calculation's names. */
export const settingsOf = (material) =>
  pickNames(SETTING_NAMES, material, inMaterial, inCalculation);

export const recipeDifferences = (a, b) => differences(settingsOf(a), settingsOf(b));

/** `material` with the whole recipe of `other`, or with just these `settings` of it. */
export const withRecipeOf = (material, other, settings = SETTING_NAMES) => ({
  ...material,
  ...pickNames(settings, other, inMaterial, inMaterial),
});
