export const general = {
  appName: 'Paint Mix Calculator',

  actions: {
    back: 'Back',
    cancel: 'Cancel',
    clearSearch: 'Clear search',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    retry: 'Retry',
    save: 'Save',
    search: 'Search',
    saving: 'Saving…',
    share: 'Share',
    undo: 'Undo',
  },

  confirmDiscard: {
    title: 'Discard your changes?',
    body: 'What you typed has not been saved.',
    yes: 'Discard',
    no: 'Keep editing',
  },

  loading: 'Loading',
  loadFailedHint: 'Nothing was changed or lost.',

  crash: {
    title: 'Something went wrong',
    body: 'Your saved materials and records are safe.',
    back: 'Back to the calculator',
  },
};
