/** Leaves room for one more step, on a slow phone, before a pause would be felt at 100 ms. */
const TURN_MS = 25;

/** Reading the clock after each of 50,000 small steps would cost as much as the steps. */
const CLOCK_READS_PER_LOOP = 1000;

/** The loops under way, oldest first, each as `{ number, share }`. */
const loops = new Set();
let loopsBegun = 0;

/**
 * The loop for work that can be long. Calls `step(item, index)` for each item, waits for it if it
 * is async, and now and then lets the screen draw and take taps. Short work is never paused.
 * It ends early, and resolves to false, once `isWanted()` is false.
 */
export async function inTurns(items, step, { isWanted = () => true } = {}) {
  const loop = { number: (loopsBegun += 1), share: 0 };
  const stride = Math.ceil(items.length / CLOCK_READS_PER_LOOP);
  let turnStart = Date.now();
  loops.add(loop);
  try {
    for (let index = 0; index < items.length; index += 1) {
      if (index % stride === 0) {
        loop.share = index / items.length;
        if (Date.now() - turnStart >= TURN_MS) {
          await new Promise((resolve) => setTimeout(resolve));
          turnStart = Date.now();
        }
        if (!isWanted()) return false;
      }
      const result = step(items[index], index);
      if (result?.then) await result;
    }
    return isWanted();
  } finally {
    loops.delete(loop);
  }
}

/**
 * Returns a function that tells how far the work that begins now has come, from 0 to 1, or
 * undefined between two of its loops. It follows the oldest loop begun since: the outermost.
 */
export function followLoops() {
  const begunBefore = loopsBegun;
  return () => [...loops].find(({ number }) => number > begunBefore)?.share;
}

/** An array or a text in slices of `size`. */
export const inGroups = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
