import { strings } from '../src/utils/words/strings';
import { MIX_CASES } from '../tests/support/mixCases';
import { expect, test } from './app';

for (const mix of MIX_CASES) {
  test(mix.about, async ({ app }) => {
    await app.open();
    await app.enter({
      'input-unit': strings.optionLabel(mix.unit),
      'input-decimals': mix.decimals,
      'input-thinner-measure': mix.thinnerMeasure,
      'input-additive-measure': mix.additiveMeasure,
    });
    await app.tap(`mode-${mix.mode}`);
    if (mix.given) await app.enter({ 'input-given': mix.given });
    if (mix.mode === 'area') {
      await app.enter({
        'input-coats': mix.coats,
        'input-waste': mix.waste,
        'input-coverage': mix.coverage,
        'input-coverage-unit': strings.optionLabel(mix.coverageUnit),
      });
    }
    await app.enter({
      'input-base-parts': mix.baseParts,
      'input-hardener-parts': mix.hardenerParts,
      'input-thinner': mix.thinner,
      'input-additive': mix.additive,
    });
    await app.get(`input-${mix.given ? 'hardener' : mix.mode}`).pressSequentially(mix.amount);
    if (mix.unusual) await app.tap('input-coverage-choice');
    if (mix.basis) await app.tap(`input-coverage-${mix.basis}`);
    await app.expectAmounts(mix.shown);
    await expect(app.get(/^result-.*-fine$/)).toHaveText(Object.values(mix.finer));
  });
}

test.describe('in a German browser', () => {
  test.use({ locale: 'de-DE' });

  test('"1.250" asks, and one tap answers', async ({ app }) => {
    await app.open();
    await app.enter({ 'input-total': '1.250' });
    await expect(app.get('input-total-error')).toHaveText('Do you mean 1,25 or 1250?');
    await expect(app.get('save-record')).toBeDisabled();
    await app.page.getByRole('button', { name: 'Use 1250' }).click();
    await app.expectAmounts('833,33 416,67 0,00 0,00 1250,00');
  });

  test('the decimal mark follows a change of language', async ({ app }) => {
    await app.open();
    await app.page.addInitScript(() =>
      Object.defineProperty(navigator, 'language', { value: 'en-GB' }),
    );
    await app.page.reload();
    await app.enter({ 'input-total': '3' });
    await app.expectAmounts('2.00 1.00 0.00 0.00 3.00');
  });

  test('it is right where site data is blocked', async ({ app }) => {
    await app.page.addInitScript(() =>
      Object.defineProperty(window, 'localStorage', {
        get() {
          throw new DOMException('Access is denied', 'SecurityError');
        },
      }),
    );
    await app.open();
    await app.enter({ 'input-total': '3' });
    await app.expectAmounts('2,00 1,00 0,00 0,00 3,00');
  });
});

test('an icon is drawn from the bundled font', async ({ app }) => {
  await app.open();
  const icon = app.get('about').locator('[aria-hidden]');
  // The glyph of a missing character would not be square.
  await expect.poll(async () => (await icon.boundingBox()).width).toBe(26);
  await expect(icon).toHaveText(/^\p{Private_Use}$/u);
});
