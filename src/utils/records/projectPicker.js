import { searchFor, wordsOf } from '../search/search';

const OFFERED_PROJECTS = 5;

/**
 * Picks the projects to offer from the entries it is shown: the latest, and before them those that
 * the search finds by name. The shortest of these leads, or "Plot 1" could be lost among Plot 10
 * to 19.
 */
export function projectPicker(query) {
  const finds = searchFor(query);
  const searching = wordsOf(query).length > 0;
  const [named, others] = [new Map(), new Map()];
  let closest = null;

  const offer = (list, entry) => list.has(entry.project.key) || list.set(entry.project.key, entry);

  return {
    see(entry) {
      const { text } = entry.project;
      if (others.size < OFFERED_PROJECTS) offer(others, entry);
      const closer = !closest || text.length < closest.project.text.length;
      if (!searching || !(closer || named.size < OFFERED_PROJECTS) || !finds(text)) return;
      if (named.size < OFFERED_PROJECTS) offer(named, entry);
      if (closer) closest = entry;
    },
    picked() {
      const all = new Map();
      for (const entry of [closest, ...named.values(), ...others.values()])
        if (entry) offer(all, entry);
      return [...all]
        .slice(0, OFFERED_PROJECTS)
        .map(([key, { record }]) => ({ key, name: record.projectName }));
    },
  };
}
