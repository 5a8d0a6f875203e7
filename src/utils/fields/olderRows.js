import { extrasIn, hasExtra } from '../mix/recipe';

// What a row from before format version 4 says of that version's fields. It is worked out as the row
// is read, so that an update need not rewrite 50,000 records.

/** The field that held one answer about the coverage, for thinner and additive together. */
export const ONE_ANSWER = 'coverageBasis';

const COUNTED = new Map([
  ['ready', true],
  ['unthinned', false],
  [null, null],
]);

/** That answer as counted, on top or not said. Undefined, which no field allows, if it is damaged. */
export const oneAnswerOf = (row) => COUNTED.get(row[ONE_ANSWER]);

/** The answer was about each component that the row has, or about thinner if it has neither. */
export const wasAnswered = (name, row) =>
  hasExtra(name, row) || (name === 'thinner' && extrasIn(row).length === 0);

export const olderCounted = (name, row) => (wasAnswered(name, row) ? oneAnswerOf(row) : null);

/** A kit was always base + hardener alone. */
export const olderInKit = (row) =>
  row.kitSize !== null && hasExtra('additive', row) ? false : null;
