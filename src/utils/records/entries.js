import { nameKey } from '../materials/materialNames';
import { fold, joinFolded, letterCount } from '../search/fold';
import { inTurns } from '../work/inTurns';
import { materialKey, summandOf } from './totals';

const names = new Map();

/**
 * A name's `key`, which is equal for "Plot 1" and "plot  1", its folded `text`, and how many
 * `letters` that has. Names repeat from record to record, so each is worked on only once.
 */
function named(name) {
  if (!names.has(name)) {
    const text = fold(name);
    names.set(name, { key: nameKey(name), text, letters: letterCount(text) });
  }
  return names.get(name);
}

/** A record with what a search needs of it. Each part is worked out when it is first asked for. */
export class Entry {
  constructor(record) {
    this.id = record.id;
    this.record = record;
    this.knownProject = null;
    this.knownOwnText = null;
    this.knownMaterials = null;
    this.knownText = null;
    this.knownMaterialKey = null;
    this.knownSummand = null;
  }

  get project() {
    return (this.knownProject ??= named(this.record.projectName));
  }

  get colour() {
    return named(this.record.colorCode);
  }

  /** The record's own text, folded. Long notes are slow to fold, so no change of materials repeats it. */
  get ownText() {
    return (this.knownOwnText ??= joinFolded([
      this.project.text,
      this.colour.text,
      named(this.record.materialName).text,
      fold(this.record.notes),
    ]));
  }

  /** All that is searched, folded. A renamed material is there by its present name too. */
  textAmong(materialsById) {
    if (this.knownMaterials !== materialsById) {
      const { materialId, materialName } = this.record;
      const present = materialsById.get(materialId)?.name ?? materialName;
      this.knownMaterials = materialsById;
      this.knownText =
        present === materialName ? this.ownText : joinFolded([this.ownText, named(present).text]);
    }
    return this.knownText;
  }

  get materialKey() {
    return (this.knownMaterialKey ??= materialKey(this.record.materialId, this.record.inputs));
  }

  get summand() {
    return (this.knownSummand ??= summandOf(this.record));
  }
}

const projectsByList = new WeakMap();

async function gatherProjects(entries) {
  const projects = new Set();
  await inTurns(entries, ({ project }) => projects.add(project));
  return {
    text: joinFolded([...projects].map(({ text }) => text)),
    keys: [...projects].map(({ key }) => key).sort(),
  };
}

/**
 * Resolves to the names of all projects: as one folded `text`, in which a search looks for its
 * phrases, and as sorted `keys`.
 */
export function projectsOf(entries) {
  if (!projectsByList.has(entries)) projectsByList.set(entries, gatherProjects(entries));
  return projectsByList.get(entries);
}

/** Folds every entry's text ahead of time, so that the first key of a search is not slow. */
export async function prepareSearch(entries, materialsById) {
  await projectsOf(entries);
  await inTurns(entries, (entry) => entry.textAmong(materialsById));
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
