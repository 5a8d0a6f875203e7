export const about = {
  about: {
    title: 'About',
    version: (version) => `Paint Mix Calculator ${version}`,
    disclaimerInFull:
      'The amounts are only as right as the figures you enter. Before you mix, check the ratio, the thinning limit and the coverage against the current data sheet, and allow for temperature, humidity and the surface.',
    sections: [
      {
        heading: 'Formulas',
        paragraphs: [
          '“Mix” is base + hardener. Thinner and additive are percentages of it.',
          'In every mode\nbase = mix × base parts ÷ all parts\nhardener = mix × hardener parts ÷ all parts\nthinner = mix × thinner %\nadditive = mix × additive %',
          'Total mode\nmix = total ÷ (1 + thinner % + additive %)',
          'Base mode\nhardener = base × hardener parts ÷ base parts',
          'Area mode\nrequired total = area × coverage × coats × (1 + waste %)\nThe rest follows Total mode. With a coverage “before thinning”, that figure is the mix, and thinner and additive go on top.',
        ],
      },
      {
        heading: 'Rounding',
        paragraphs: [
          'Amounts are calculated exactly. Each is rounded on its own, half up, only to be shown, so the parts may not add up to the total’s last digit.',
          'Where rounding would move an amount by more than 1 %, a finer figure leads on a dark label. Mix by that one.',
        ],
      },
      {
        heading: 'Privacy',
        paragraphs: [
          'The app collects nothing. No data leaves this device except when you share or export it.',
          'Your data is kept out of cloud backups, so export your records before you remove the app or change phones. On Android, a direct phone-to-phone transfer that you start can carry it over.',
        ],
      },
    ],
  },
};
