import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = require.resolve(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
const OUTPUT = path.join(import.meta.dirname, '../web/generated');

const allGlyphs = require(GLYPH_MAP);
const glyphs = Object.fromEntries(
  Object.values(require('../src/utils/look/icons.json')).map((name) => [name, allGlyphs[name]]),
);

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, i) => first + i);

/** European Latin letters and the app's own signs. Other scripts come from the system's fonts. */
const TEXT = `${String.fromCodePoint(...range(0x20, 0x17f))}‘’“”–—…≈€`;

async function writeSubset(file, characters) {
  const font = await subsetFont(await readFile(file), characters, {
    targetFormat: 'woff2',
    noHinting: true,
    keepFeatures: ['kern'],
  });
  await writeFile(path.join(OUTPUT, `${path.basename(file, '.ttf')}.woff2`), font);
}

/** A Vite plugin that cuts the phone's fonts, and the icon names, down to what the app uses. */
export const webFonts = () => ({
  name: 'web-fonts',
  enforce: 'pre',
  async buildStart() {
    await mkdir(OUTPUT, { recursive: true });
    for (const weight of ['Regular', 'Medium', 'Bold']) {
      await writeSubset(require.resolve(`../assets/fonts/Roboto-${weight}.ttf`), TEXT);
    }
    await writeSubset(
      require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`),
      String.fromCodePoint(...Object.values(glyphs)),
    );
  },
  load: (id) => (path.normalize(id) === GLYPH_MAP ? JSON.stringify(glyphs) : null),
});
