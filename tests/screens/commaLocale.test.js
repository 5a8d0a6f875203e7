import '../support/commaDevice';
import { amounts, field, launch, openTab, pause, tap, text, type } from '../support/app';
import { phone } from '../support/phone';
import { material, record } from '../support/sampleData';

const resin = material(0, { baseParts: 2.125, hardenerParts: 1.25 });

beforeEach(() =>
  launch({ materials: [resin], records: [record(1)], settings: { lastMaterialId: resin.id } }),
);

test('a preset reads back unchanged, and amounts use the comma', async () => {
  expect(field('Base parts')).toHaveDisplayValue('2,125');
  type({ 'Target total': '2.7' });
  expect(amounts()).toBe('1,70 1,00 0,00 0,00 2,70');
  type({ 'Target total': '1.250' });
  await pause();
  expect(text('input-total-error')).toBe('Do you mean 1,25 or 1250?');
});

test('the CSV uses the comma too', async () => {
  await openTab('Records');
  await tap('Export CSV (1)');
  expect(String(phone.shares[0].contents)).toContain('"2,00","1,00","0,00","0,00","3,00"');
});
