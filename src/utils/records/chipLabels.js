import { lengthOf } from '../forms/readValue';
import { nameKey } from '../materials/materialNames';
import { shorten } from '../words/shorten';
import { projectsOf } from './entries';

/** A longer name is shortened, as the chips stay one line high, and a chosen one ends in a cross. */
const CHIP_LETTERS = { offered: 32, chosen: 20 };

/** How much of its beginning a label keeps when it has to show a difference too. */
const BEGINNING = 9;

/** How far a label reaches to either side of a letter that it must show: enough for "Block A". */
const CONTEXT = 7;

/** An ellipsis in place of fewer letters would save no room. */
const SHORTEST_CUT = 4;

/**
 * The places at which a name first differs from each other one that has the same BEGINNING.
 * In sorted `keys`, those that begin alike are neighbours, so their range narrows with each letter.
 */
function firstDifferences(letters, keys) {
  const ownKey = nameKey(letters.join(''));
  const places = [];
  let [from, to] = [0, keys.length];
  for (let place = BEGINNING - 1; place < letters.length && to - from > 1; place += 1) {
    const beginning = nameKey(letters.slice(0, place + 1).join(''));
    // A letter can change with the next, as an e does with its accent.
    if (!ownKey.startsWith(beginning)) continue;
    const alike = to - from;
    while (from < to && !keys[from].startsWith(beginning)) from += 1;
    while (from < to && !keys[to - 1].startsWith(beginning)) to -= 1;
    if (to - from < alike && place >= BEGINNING) places.push(place);
  }
  // A longer name that begins with the whole of this one differs just after its end.
  return from < to && keys[to - 1] !== ownKey ? [...places, letters.length] : places;
}

/** The `[from, to]` of the letters around a place, in whole words where they are short enough. */
function around(letters, place) {
  const earliest = Math.max(1, place - CONTEXT);
  const spaceBefore = letters.slice(earliest - 1, place).indexOf(' ');
  const spaceAfter = letters.slice(place, place + CONTEXT).indexOf(' ');
  return [earliest + Math.max(0, spaceBefore), place + (spaceAfter < 0 ? CONTEXT : spaceAfter)];
}

/**
 * A long name's beginning, whatever tells it from the names with these `keys`, and its last words
 * if there is still `room`: "Riverside…Block A…car park". Where two names first differ, both
 * labels show it, so no two are alike.
 */
function labelAmong(name, room, keys) {
  const letters = Array.from(name);
  const places = firstDifferences(letters, keys);
  if (places.every((place) => place < room / 2)) return shorten(name, room);

  let end = BEGINNING;
  const label = letters.slice(0, end);
  function show(from, to) {
    if (from - end >= SHORTEST_CUT) label.push('…', ...letters.slice(from, to));
    else label.push(...letters.slice(end, to));
    end = Math.max(end, to);
  }
  for (const place of places) show(...around(letters, place));
  const lastSpace = letters.indexOf(' ', letters.length - (room - label.length));
  show(lastSpace < 0 ? letters.length : lastSpace + 1, letters.length);
  return label.join('').replace(' …', '…');
}

/** Resolves to `projects`, each with a `label` for its chip that no other project of `entries` has. */
export function withChipLabels(projects, entries, { chosen }) {
  const room = chosen ? CHIP_LETTERS.chosen : CHIP_LETTERS.offered;
  const labelOf = async (name) =>
    lengthOf(name) > room ? labelAmong(name, room, (await projectsOf(entries)).keys) : name;
  return Promise.all(projects.map(async (each) => ({ ...each, label: await labelOf(each.name) })));
}
