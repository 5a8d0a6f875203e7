/**
 * The first entry takes version 1 to 2, the second 2 to 3, and so on. Each is given every stored
 * value as `{ key: text }` and returns those that it changes. It must leave alone what it cannot
 * read. Adding an entry is what raises the schema version.
 */
export const migrations = [];
