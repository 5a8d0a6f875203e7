import { nameKey } from '../materials/materialNames';

const OFFERED_PROJECTS = 5;

/**
 * Counts the projects of entries that are newest first, and picks those to offer as chips: the
 * latest, and before them those that the search for `query` `finds` by name. The one that was typed
 * in full leads, and then the shortest, or "Plot 1" could be lost among Plot 10 to 19.
 */
export function projectOffers(query, finds) {
  /** By a project's key, its latest entry. */
  const latest = new Map();
  const byName = [];
  let [shortest, previous] = [null, null];

  return {
    consider(entry) {
      // Without a search, older entries cannot change the chips, and no count is shown.
      if (!finds && latest.size === OFFERED_PROJECTS) return;
      const { project } = entry;
      // A job's batches follow one another, which spares most of the look-ups.
      if (project === previous) return;
      previous = project;
      if (latest.has(project.key)) return;
      latest.set(project.key, entry);
      const isShorter = !shortest || project.letters < shortest.project.letters;
      const hasRoom = byName.length < OFFERED_PROJECTS;
      if (!(isShorter || hasRoom) || !finds?.(project.text)) return;
      if (hasRoom) byName.push(entry);
      if (isShorter) shortest = entry;
    },
    count: () => latest.size,
    picked() {
      const first = [latest.get(nameKey(query)), shortest, ...byName].filter(Boolean);
      return [...new Set([...first, ...[...latest.values()].slice(0, OFFERED_PROJECTS)])]
        .slice(0, OFFERED_PROJECTS)
        .map(({ project, record }) => ({ key: project.key, name: record.projectName }));
    },
  };
}
