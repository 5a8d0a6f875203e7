import fc from 'fast-check';
import { newCalculation } from '../../src/utils/calculator/calculation';
import { fromSettings, toSettings } from '../../src/utils/calculator/remembered';
import { INPUT_FIELDS, MATERIAL_FIELDS, RECORD_FIELDS } from '../../src/utils/fields/fields';
import { asMaterial, asRecord } from '../../src/utils/fields/rowChecks';
import { CUSTOM } from '../../src/utils/forms/recipeForm';
import { materialForm, readMaterialForm } from '../../src/utils/materials/materialForm';
import { describeDifferences } from '../../src/utils/words/describeParameters';
import { strings } from '../../src/utils/words/strings';
import { anyValues } from '../support/arbitraries';
import { material, record } from '../support/sampleData';

const without = (row, name) => ({ ...row, [name]: undefined });
const names = (fields, isNew) =>
  Object.keys(fields).filter((name) => Boolean(fields[name].since) === isNew);

test('every field that is typed has its words', () => {
  const typed = [MATERIAL_FIELDS, INPUT_FIELDS, RECORD_FIELDS]
    .flatMap(Object.entries)
    .filter(([, { kind }]) => kind !== 'choice');
  expect(typed.filter(([name]) => !strings.fields[name])).toEqual([]);
});

test('any material opens in the editor and saves as it was, with either decimal mark', () =>
  fc.assert(
    fc.property(anyValues(MATERIAL_FIELDS), fc.constantFrom('.', ','), (values, mark) => {
      const read = readMaterialForm(materialForm(values, mark), mark, () => false);
      expect([read.obstacle, read.values]).toEqual([undefined, values]);
      expect(asMaterial(material(0, values))).toEqual(material(0, values));
    }),
  ));

test('whatever differs between two recipes also reads differently', () =>
  fc.assert(
    fc.property(anyValues(MATERIAL_FIELDS), anyValues(MATERIAL_FIELDS), (a, b) => {
      const alike = describeDifferences(a, b, '.').filter(({ texts }) => texts[0] === texts[1]);
      expect(alike.filter(({ differs }) => differs)).toEqual([]);
    }),
  ));

describe('a stored row', () => {
  const roof = record(1);

  test('takes the default of a field added after version 1', () => {
    const older = material(0, { coverageBasis: null });
    const inputs = { ...roof.inputs, coverageBasis: null };
    for (const name of names(MATERIAL_FIELDS, true))
      expect(asMaterial(without(older, name))).toEqual(older);
    for (const name of names(INPUT_FIELDS, true))
      expect(asRecord({ ...roof, inputs: without(inputs, name) })).toEqual({ ...roof, inputs });
  });

  test('is unreadable without any other', () => {
    expect(
      names(MATERIAL_FIELDS, false).filter((name) => asMaterial(without(material(0), name))),
    ).toEqual([]);
    expect(
      names(INPUT_FIELDS, false).filter((name) =>
        asRecord({ ...roof, inputs: without(roof.inputs, name) }),
      ),
    ).toEqual([]);
  });

  test.each([
    { coveragePerCoat: 1e-9 },
    { baseParts: 1e-9 },
    { kitSize: 1e-300 },
    { thinnerMeasure: 'parts' },
    { thinnerParts: 1 },
    { coverageUnit: 'm²/L' },
    { unit: 'constructor' },
  ])('of a material with %j is unreadable', (damage) => {
    expect(asMaterial(material(0, damage))).toBeNull();
  });

  const byArea = { mode: 'area', totalAmount: null, areaM2: 2, coats: 1, wastePct: 0 };
  test.each([
    ['units that disagree', { unit: 'g' }, {}],
    ['modes that disagree', { mode: 'base' }, {}],
    ['an area but no coverage', { mode: 'area' }, byArea],
    [
      'thinner but no answer about it',
      { mode: 'area' },
      { ...byArea, coveragePerCoat: 1, thinnerPct: 5 },
    ],
    [
      'a start from no hardener',
      { mode: 'base' },
      { mode: 'base', given: 'hardener', totalAmount: null, hardenerAmount: 1, hardenerParts: 0 },
    ],
  ])('of a record with %s is unreadable', (_, own, inputs) => {
    expect(asRecord({ ...roof, ...own, inputs: { ...roof.inputs, ...inputs } })).toBeNull();
  });
});

describe('a remembered calculation', () => {
  const typed = (changes, mark) => {
    const calculation = newCalculation(CUSTOM, 'base', mark);
    return toSettings({ ...calculation, form: { ...calculation.form, ...changes } }, mark, 0);
  };
  const reopened = (settings) => fromSettings(settings, new Map(), '.', 0).form;

  test('keeps its meaning when the device’s decimal mark has changed', () => {
    const settings = typed({ baseParts: '2,125', baseAmount: '1.250' }, ',');
    expect(reopened(settings)).toMatchObject({ baseParts: '2.125', baseAmount: null });
  });

  test.each([{ unit: 'stone' }, { baseParts: 5 }, { mode: 'guess' }, { coverageUnit: 'm²/L' }])(
    'that is damaged (%j) gives way to the last material and mode',
    (damage) => {
      const settings = { ...typed({ baseAmount: '7', ...damage }, '.'), lastMode: 'base' };
      expect(reopened(settings)).toEqual(newCalculation(CUSTOM, 'base', '.').form);
    },
  );
});
