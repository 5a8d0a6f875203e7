import { nameKey } from '../materials/materialNames';
import { fold, joinFolded } from '../search/fold';
import { inTurns } from '../work/inTurns';
import { lineKey, summandOf } from './totals';

const names = new Map();

/**
 * A name's `key`, which is equal for "Plot 1" and "plot  1", and its folded `text`. Names repeat
 * from record to record, so each is worked on only once.
 */
function named(name) {
  if (!names.has(name)) names.set(name, { key: nameKey(name), text: fold(name) });
  return names.get(name);
}

/** A record with what a search needs of it. Each part is worked out when it is first asked for. */
export class Entry {
  constructor(record) {
    this.id = record.id;
    this.record = record;
    this.knownProject = null;
    this.knownMaterials = null;
    this.knownText = null;
    this.knownLine = null;
    this.knownSummand = null;
  }

  get project() {
    return (this.knownProject ??= named(this.record.projectName));
  }

  get colour() {
    return named(this.record.colorCode);
  }

  /** All that is searched, folded. A renamed material is there by its present name too. */
  textAmong(materialsById) {
    if (this.knownMaterials !== materialsById) {
      const { materialId, materialName, notes } = this.record;
      const present = materialsById.get(materialId)?.name ?? materialName;
      this.knownMaterials = materialsById;
      this.knownText = joinFolded([
        this.project.text,
        this.colour.text,
        named(materialName).text,
        present === materialName ? '' : named(present).text,
        fold(notes),
      ]);
    }
    return this.knownText;
  }

  get line() {
    return (this.knownLine ??= lineKey(this.record));
  }

  get summand() {
    return (this.knownSummand ??= summandOf(this.record));
  }
}

const projectNamesByList = new WeakMap();

async function gatherProjectNames(entries) {
  const texts = new Set();
  await inTurns(entries, ({ project }) => texts.add(project.text));
  return joinFolded([...texts]);
}

/** Resolves to every project's name as one folded text, in which a search looks for its phrases. */
export function projectNamesOf(entries) {
  if (!projectNamesByList.has(entries))
    projectNamesByList.set(entries, gatherProjectNames(entries));
  return projectNamesByList.get(entries);
}

/** Fills in every entry ahead of time, so that the first key of a search is not slow. */
export async function prepareSearch(entries, materialsById) {
  await projectNamesOf(entries);
  await inTurns(entries, (entry) => entry.textAmong(materialsById) && entry.line && entry.summand);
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
