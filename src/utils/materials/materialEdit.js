import { MATERIAL_FIELDS } from '../fields/fields';
import {
  keptThroughEdit,
  recipeDifferences,
  parametersOf,
  withLinked,
  withRecipeOf,
} from '../fields/parameters';
import { sameFamily } from '../mix/units';
import { Refusal } from '../Refusal';
import { hasKitAndAdditive } from './materialForm';

const KIT_CONTENTS = ['ratio', 'additive', 'kit'];

function mergeRecipes(before, after, stored) {
  if (!sameFamily(before.unit, after.unit)) return after;
  if (!sameFamily(stored.unit, after.unit)) {
    if (recipeDifferences(before, after).length > 0) throw new Refusal('unitChanged');
    return stored;
  }
  const kept = keptThroughEdit(...[before, after, stored].map(parametersOf));
  const merged = withRecipeOf(after, stored, kept);
  if (!hasKitAndAdditive(merged) || merged.additiveInKit === false) return merged;
  // One tab's kit with the other's additive is a kit that nobody has seen, so the editor's stands.
  const wasSeen = [after, stored].some(
    (seen) =>
      !recipeDifferences(seen, merged).some((parameter) => KIT_CONTENTS.includes(parameter)),
  );
  return wasSeen ? merged : withRecipeOf(merged, after, withLinked(KIT_CONTENTS, merged, after));
}

/** What to store for an edit, when another browser tab may have changed the `stored` material. */
export function mergeEdit(before, after, stored) {
  const edited = Object.keys(MATERIAL_FIELDS).filter((name) => before[name] !== after[name]);
  const row = { ...stored, ...Object.fromEntries(edited.map((name) => [name, after[name]])) };
  return withRecipeOf(row, mergeRecipes(before, after, stored));
}
