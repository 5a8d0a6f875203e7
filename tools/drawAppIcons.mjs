// Draws the Android, iOS and browser icons from assets/icon.svg.

import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './browser.cjs';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const svg = await readFile('assets/icon.svg', 'utf8');
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();

async function draw(path, size, picture, omitBackground = false) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${picture}`);
  await page.screenshot({ path, omitBackground });
}

// An adaptive icon's layer is 108 units wide, of which the launcher shows the middle 72.
const layer = svg
  .replace(/viewBox="[^"]*"/, 'viewBox="0 0 108 108"')
  .replace(/<rect id="ground".*?>/, '');

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await draw(`${folder}/ic_launcher.png`, 48 * scale, svg);
  await draw(`${folder}/ic_launcher_foreground.png`, 108 * scale, layer, true);
}
await draw('ios/PaintMix/Images.xcassets/AppIcon.appiconset/icon.png', 1024, svg);
for (const size of [192, 512]) await draw(`web/public/icon-${size}.png`, size, svg);

await browser.close();
