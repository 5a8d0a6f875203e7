export const data = {
  blocked: { title: 'Could not open your data' },

  /** A button's label while its long work goes on. */
  progress: {
    exportCsv: (percent) => `Exporting… ${percent} %`,
  },

  outcomes: {
    exportCsv: { failed: 'Could not export the CSV file' },
  },

  refusals: {
    fileEmpty: 'The file is empty.',
    fileTooLarge: 'The file is larger than any backup.',
    fileNotText: 'The file is not a backup.',
    valueTooLarge: 'It is more than the app can keep in one place. Nothing was changed.',
    newerData:
      'Your data was saved by a newer version of this app, and is untouched. Update the app to open it.',
    migrationFailed:
      'Your data could not be updated for this version of the app, and is untouched. Free some storage space, then retry.',
  },
};
