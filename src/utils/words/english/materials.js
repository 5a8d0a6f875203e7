import { count } from './grammar';

export const materials = {
  materials: {
    title: 'Materials',
    search: 'Search materials',
    add: 'Add material',
    edit: 'Edit',
    duplicate: 'Duplicate',
    use: 'Opens it in the calculator',
    empty: 'No materials yet',
    emptyHint: 'Enter a product’s ratio once, then pick it in the calculator.',
    noMatch: 'No materials match',
    noMatchHint: 'Try another part of the name.',
    loadFailed: 'Your materials did not open',
    unreadable: (number) => `${count(number, 'material')} could not be loaded`,
    copySuffix: (number) => (number === 1 ? ' (copy)' : ` (copy ${number})`),
    copySuffixPattern: / \(copy( \d+)?\)$/,
    confirmDelete: (name) => ({
      title: `Delete “${name}”?`,
      body: 'This cannot be undone. Records made with it are kept.',
      yes: 'Delete',
      no: 'Cancel',
    }),
  },
};
