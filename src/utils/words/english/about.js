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
          '“Mix” is base + hardener, and “all parts” is base parts + hardener parts. The share of thinner or additive is its percentage, or its parts ÷ all parts.',
          'In every mode\nbase = mix × base parts ÷ all parts\nhardener = mix × hardener parts ÷ all parts\nthinner = mix × thinner share\nadditive = mix × additive share\ntotal = base + hardener + thinner + additive',
          'Total mode\nmix = total ÷ (1 + thinner share + additive share)',
          'Base mode\nhardener = base × hardener parts ÷ base parts\nor, from the hardener,\nbase = hardener × base parts ÷ hardener parts\nmix = base + hardener\nor, from kits,\nmix = kits × mix in one kit',
          'Area mode, with a coverage such as kg/m²\namount = area × coverage × coats × (1 + waste %)\nand with one such as m²/L or ft²/gal\namount = area ÷ coverage × coats × (1 + waste %)\nThe coverage is of base + hardener and whatever else you say that it counts. Thinner and additive each have their own answer, and one that is not counted goes on top.\nmix = amount ÷ (1 + the shares that are counted)',
          'Thickness, where the coverage names one\namount = that amount × thickness per coat ÷ the coverage’s thickness',
          'A kit holds base + hardener\nmix in one kit = kit size\nor, if you say so, the additive too\nmix in one kit = kit size ÷ (1 + additive share)\nkits for a job = mix ÷ mix in one kit, rounded up',
          'US units\n1 US gal = 4 US qt = 128 US fl oz = 3.785411784 L\n1 lb = 16 oz = 453.59237 g\n1 ft² = 0.09290304 m²\n1 mil = 0.0254 mm',
        ],
      },
      {
        heading: 'The side column',
        paragraphs: [
          '“Scale reads” is what the scale shows after each component, if you zero it once with the empty pail and pour in the card’s order. If you start from the hardener, that comes first.',
          '“Fill to” is the same by volume: the mark on the cup after each component.',
          '“Separately” means that the component is too small to pour by that scale or cup. Measure it on its own and add it in its turn.',
          '“Per coat” is one coat’s share. The large figures beside it are for all the coats together.',
        ],
      },
      {
        heading: 'Rounding',
        paragraphs: [
          'Amounts are calculated exactly. Each is rounded on its own, half up, only to be shown, so the parts may not add up to the total’s last digit.',
          'Where rounding would move an amount by more than 1 %, a finer figure takes its place, with its unit in colour. Mix by that one.',
        ],
      },
      {
        heading: 'Privacy',
        paragraphs: [
          'The app collects nothing. No data leaves this device except when you share, export or back it up.',
          'Your data is kept out of cloud backups, so back up before you remove the app or change phones. On Android, a direct phone-to-phone transfer that you start can carry it over.',
        ],
      },
    ],
  },
};
