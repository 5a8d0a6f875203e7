import { exact } from '../numbers/decimal';
import { sameRatio, sharesOf } from './recipe';
import { convert } from './units';

/**
 * The exact base + hardener in one kit, in the recipe's unit. A 47 kg kit of 17 : 5 that includes
 * its 25 parts of powder holds 22 kg.
 */
export function resinPerKit(recipe) {
  const size = convert(exact(recipe.kitSize), recipe.kitUnit, recipe.unit);
  return recipe.additiveInKit ? size.div(sharesOf(recipe).additive.add(1)) : size;
}

/** Where a recipe departs from what the material's kit holds: 'ratio', 'additive', both or neither. */
export function departuresFromKit(recipe, material) {
  const hasOtherShare =
    material.additiveInKit && !sharesOf(recipe).additive.equals(sharesOf(material).additive);
  return [!sameRatio(recipe, material) && 'ratio', hasOtherShare && 'additive'].filter(Boolean);
}
