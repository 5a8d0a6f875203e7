import { MATERIAL_FIELDS, RECIPE_FIELDS } from '../fields/fields';
import { EXTRAS, EXTRA_NAMES, measureOf } from '../mix/recipe';
import { sameFamily } from '../mix/units';
import { Refusal } from '../Refusal';

const RATIO = ['baseParts', 'hardenerParts'];
const COVERAGE = ['coveragePerCoat', 'coverageUnit'];
const fieldsOf = (extra) => Object.values(EXTRAS[extra]);
const inParts = (...recipes) =>
  EXTRA_NAMES.filter((name) => recipes.some((each) => measureOf(name, each) === 'parts')).flatMap(
    fieldsOf,
  );

/**
 * The names of the fields that an edit from `before` to `after` sets in `target`, which is a
 * material or a form that has gone its own way meanwhile. Values that mean something only together
 * go together: with 4 : 1 : 1 edited to 100 : 25 : 25, a thinner of 2 parts cannot stay.
 */
export function editedFields(before, after, target) {
  const differs = (name) => before[name] !== after[name];
  const ifEdited = (names, along = []) => (names.some(differs) ? [...names, ...along] : []);
  const edited = new Set([
    ...Object.keys(MATERIAL_FIELDS).filter(differs),
    ...(sameFamily(before.unit, after.unit) ? [] : Object.keys(RECIPE_FIELDS)),
    ...ifEdited(['unit'], ['kitSize']),
    ...ifEdited(COVERAGE),
    ...EXTRA_NAMES.flatMap((name) => ifEdited(fieldsOf(name))),
    ...ifEdited([...RATIO, ...inParts(before, after)], inParts(target)),
  ]);
  return [...edited];
}

/** What to store for an edit, when another browser tab may have changed the `stored` material. */
export function mergeEdit(before, after, stored) {
  const names = editedFields(before, after, stored);
  if (
    stored.unit !== before.unit &&
    stored.unit !== after.unit &&
    names.some((name) => name in RECIPE_FIELDS)
  ) {
    throw new Refusal('unitChanged');
  }
  return { ...stored, ...Object.fromEntries(names.map((name) => [name, after[name]])) };
}
