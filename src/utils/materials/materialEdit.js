import { MATERIAL_FIELDS } from '../fields/fields';
import { keptThroughEdit, recipeDifferences, settingsOf, withRecipeOf } from '../fields/settings';
import { answerHolds, basisForOf } from '../mix/basis';
import { sameFamily } from '../mix/units';
import { Refusal } from '../Refusal';

function mergeRecipes(before, after, stored) {
  if (!sameFamily(before.unit, after.unit)) return after;
  if (!sameFamily(stored.unit, after.unit)) {
    if (recipeDifferences(before, after).length > 0) throw new Refusal('unitChanged');
    return stored;
  }
  const kept = keptThroughEdit(...[before, after, stored].map(settingsOf));
  const merged = withRecipeOf(after, stored, kept);
  const isAnswered = [after, stored].some(
    (of) => of.coverageBasis === merged.coverageBasis && answerHolds(basisForOf(of), merged),
  );
  return isAnswered ? merged : { ...merged, coverageBasis: null };
}

/** What to store for an edit, when another browser tab may have changed the `stored` material. */
export function mergeEdit(before, after, stored) {
  const edited = Object.keys(MATERIAL_FIELDS).filter((name) => before[name] !== after[name]);
  const row = { ...stored, ...Object.fromEntries(edited.map((name) => [name, after[name]])) };
  return withRecipeOf(row, mergeRecipes(before, after, stored));
}
