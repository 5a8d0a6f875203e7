import { material } from '../tests/support/sampleData';
import { expect, test } from './app';
import { findLayoutFaults } from './layoutFaults';
import { tour } from './tour';

const SCREENS = [
  [320, 568],
  [390, 844],
  [844, 390],
  [820, 1180],
];

// Each run leaves a screenshot of every state in test-results/.
for (const [width, height] of SCREENS) {
  for (const percent of [100, 200]) {
    test(`every screen holds at ${width} × ${height} with ${percent} % text`, async ({
      app,
    }, info) => {
      await app.setScreen(width, height, percent);
      await tour(app, async (name) => {
        await app.page.evaluate(() => document.fonts.ready);
        await expect.soft
          .poll(() => app.page.evaluate(findLayoutFaults), { message: name, timeout: 3000 })
          .toEqual([]);
        await app.page.screenshot({ path: info.outputPath(`${name}.png`) });
      });
      await expect(app.page.getByRole('heading').first()).toHaveCSS(
        'font-size',
        `${percent / 5}px`,
      );
    });
  }
}

test('axe-core finds no violation on any screen', { tag: '@development' }, async ({ app }) => {
  await tour(app, async (name) => {
    const violations = await app.axeViolations();
    const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(found, name).toEqual([]);
  });
});

test('it works from a keyboard, and a sheet traps focus and returns it', async ({ app }) => {
  const { keyboard } = app.page;
  const focused = app.page.locator(':focus');
  async function tabTo(id) {
    for (let presses = 0; presses < 40; presses += 1) {
      await keyboard.press('Tab');
      if ((await focused.count()) === 0) continue;
      await expect(focused).toBeVisible();
      await expect(focused).not.toHaveCSS('outline-style', 'none');
      if ((await focused.getAttribute('data-testid')) === id) return;
    }
    throw new Error(`Tab never reached ${id}`);
  }
  async function operate(id, key = 'Enter') {
    await tabTo(id);
    await keyboard.press(key);
  }

  await app.open({ materials: [material(0, { baseParts: 4 })] });
  await expect(app.get('material-picker')).toContainText('Material 0');
  await operate('material-picker', 'ArrowDown');
  await operate('mode-base', 'Space');
  await operate('input-base', '4');
  await app.expectAmounts('4.00 1.00 0.00 0.00 5.00');

  await operate('save-record');
  await expect(app.get('record-project')).toBeFocused();
  for (let presses = 0; presses < 8; presses += 1) {
    await keyboard.press('Tab');
    await expect(app.page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await keyboard.press('Escape');
  await expect(app.get('save-record')).toBeFocused();

  await keyboard.press('Enter');
  await expect(app.get('record-project')).toBeFocused();
  await keyboard.type('Hall');
  await operate('record-save');
  await expect(app.get('save-record')).toBeFocused();
  await operate('tab-records');
  await operate('record-row');
  await operate('record-delete');
  await operate('confirm-yes');
  await expect(app.page.getByText('No saved records')).toBeVisible();
  await operate('tab-materials');
  await operate('material-edit');
  await operate('material-notes', 'x');
  await operate('material-save');
  await expect(app.get('toast')).toHaveText('Material saved');
});
