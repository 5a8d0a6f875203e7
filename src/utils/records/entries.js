import { nameKey } from '../materials/materialNames';
import { fold } from '../search/fold';
import { together } from '../search/search';
import { summandOf } from './totals';

/**
 * @typedef {object} Entry A record with all that a search needs of it, worked out once.
 * @property {string} id
 * @property {WorkRecord} record
 * @property {number} time When it was saved.
 * @property {{ key: string, text: string }} project `key` is equal for "Plot 1" and "plot  1".
 * @property {{ key: string, text: string }} colour
 * @property {string} text All that is searched, folded.
 * @property {Summand} summand
 */

/** Returns `toEntry(record)`. Names repeat, so each is worked on only once. */
export function entryMaker() {
  const names = new Map();
  function named(name) {
    if (!names.has(name)) names.set(name, { key: nameKey(name), text: fold(name) });
    return names.get(name);
  }
  return (record) => {
    const project = named(record.projectName);
    const colour = named(record.colorCode);
    const material = named(record.materialName);
    return {
      id: record.id,
      record,
      time: Date.parse(record.createdAt),
      project,
      colour,
      text: together(project.text, colour.text, material.text, fold(record.notes)),
      summand: summandOf(record),
    };
  };
}

/** Orders records. The id settles a tie, so that the order never changes by itself. */
export function newestFirst(a, b) {
  const isNewer = a.createdAt === b.createdAt ? a.id > b.id : a.createdAt > b.createdAt;
  return isNewer ? -1 : 1;
}

export const without = (entries, ids) => entries.filter(({ id }) => !ids.has(id));

/** `entries` with this one added in its place, or replaced. */
export function withEntry(entries, entry) {
  const others = entries.filter(({ id }) => id !== entry.id);
  const place = others.findIndex((other) => newestFirst(entry.record, other.record) < 0);
  others.splice(place < 0 ? others.length : place, 0, entry);
  return others;
}
