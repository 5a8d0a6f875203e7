const OFFERED_PROJECTS = 5;

/**
 * Collects the projects to offer as chips, from entries that are newest first: the latest, and
 * before them those that a search `finds` by name. The shortest of these leads, or "Plot 1" could
 * be lost among Plot 10 to 19.
 */
export function projectOffers(finds) {
  const [byName, latest] = [new Map(), new Map()];
  let [shortest, previous] = [null, null];

  function add(projects, entry) {
    if (projects.size < OFFERED_PROJECTS && !projects.has(entry.project.key))
      projects.set(entry.project.key, entry);
  }

  return {
    consider(entry) {
      add(latest, entry);
      // A job's batches follow one another, and its name needs searching only once.
      if (!finds || entry.project === previous) return;
      previous = entry.project;
      const { text } = entry.project;
      const isShorter = !shortest || text.length < shortest.project.text.length;
      if (!(isShorter || byName.size < OFFERED_PROJECTS) || !finds(text)) return;
      add(byName, entry);
      if (isShorter) shortest = entry;
    },
    picked() {
      const all = new Map();
      for (const entry of [shortest, ...byName.values(), ...latest.values()])
        if (entry) add(all, entry);
      return [...all].map(([key, { record }]) => ({ key, name: record.projectName }));
    },
  };
}
