import { MATERIAL_FIELDS, RECORD_FIELDS } from '../fields/fields';
import { recipeDifferences, withRecipeOf } from '../fields/parameters';
import { lengthOf } from '../forms/readValue';
import { Refusal } from '../Refusal';
import { hasText } from '../words/invisible';

/**
 * @typedef {object} Difference One thing in which a stored row and the backup's copy of it differ.
 * @property {'materials'|'records'} collection
 * @property {{ id, name, materialName?, createdAt? }} row What this phone's row is known by.
 * @property {string} field The name of a text field, or 'recipe' for a material's whole recipe.
 * @property {{ own, backup, both? }} versions Texts, or for a recipe the two materials.
 */

/**
 * @typedef {object} Choice The version that the user wants in the place of this phone's.
 * @property {Difference} difference As it was shown.
 * @property {'backup'|'both'} version
 */

const COMPARED = {
  materials: {
    fields: ['name', 'recipe', 'notes'],
    longestNotes: MATERIAL_FIELDS.notes.max,
    knownBy: ({ id, name }) => ({ id, name }),
  },
  records: {
    fields: Object.keys(RECORD_FIELDS),
    longestNotes: RECORD_FIELDS.notes.max,
    knownBy: ({ id, projectName: name, materialName, createdAt }) => ({
      id,
      name,
      materialName,
      createdAt,
    }),
  },
};

const valueOf = (row, field) => (field === 'recipe' ? row : row[field]);

const holds = (row, field, value) =>
  field === 'recipe' ? recipeDifferences(row, value).length === 0 : row[field] === value;

const withValue = (row, field, value) =>
  field === 'recipe' ? withRecipeOf(row, value) : { ...row, [field]: value };

/** Lines are compared whole, as "Lot 4471" is another lot than "Lot 4471-2". */
function bothNotes(own, backup) {
  const held = new Set(own.split('\n').map((line) => line.trim()));
  const lacking = backup.split('\n').filter((line) => !held.has(line.trim()) && hasText(line));
  return lacking.length === 0 ? own : [own.replace(/\n$/, ''), ...lacking].join('\n');
}

/** The Differences between this phone's row and the backup's row with the same id. */
export function differencesOf(collection, ownRow, backupRow) {
  const { fields, longestNotes, knownBy } = COMPARED[collection];
  const found = [];
  for (const field of fields) {
    const backup = valueOf(backupRow, field);
    if (holds(ownRow, field, backup) || (field !== 'recipe' && !hasText(backup))) continue;
    const versions = { own: valueOf(ownRow, field), backup };
    if (field === 'notes' && hasText(versions.own)) {
      const both = bothNotes(versions.own, backup);
      if (lengthOf(both) <= longestNotes) versions.both = both;
    }
    found.push({ collection, row: knownBy(ownRow), field, versions });
  }
  return found;
}

/** The version that takes the most from the backup without dropping any of this phone's notes. */
export function towardsBackup({ field, versions }) {
  if (field !== 'notes') return 'backup';
  if (versions.both) return 'both';
  return hasText(versions.own) ? 'own' : 'backup';
}

/** The Choices that change something. `picked` names a version for each difference, by its index. */
export function choicesAmong(differences, picked) {
  const choices = [];
  differences.forEach((difference, index) => {
    const version = picked[index];
    if (difference.versions[version] !== difference.versions.own)
      choices.push({ difference, version });
  });
  return choices;
}

/** A stored row with its Choices. It refuses to replace a value that the user was not shown. */
export const withChoices = (stored, choices) =>
  choices.reduce((row, { difference: { field, versions }, version }) => {
    if (!holds(stored, field, versions.own)) throw new Refusal('changedSinceShown');
    return withValue(row, field, versions[version]);
  }, stored);
