/** Leaves room for one more step, on a slow phone, before a pause would be felt at 100 ms. */
const TURN_MS = 25;

/**
 * Calls `step(item, index)` for each item, one after another, and now and then lets the screen draw
 * and take taps. Short work is never paused. `onProgress` hears the share done, from 0 to 1.
 */
export async function inTurns(items, step, onProgress) {
  let turnStart = Date.now();
  for (let index = 0; index < items.length; index += 1) {
    if (Date.now() - turnStart >= TURN_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      turnStart = Date.now();
    }
    await step(items[index], index);
    onProgress?.((index + 1) / items.length);
  }
}

/** Steps for `inTurns`, where one item would be too little work to be worth a step. */
export const inGroups = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
