/** @jest-environment ./tests/layout/engine/environment.cjs */

import { act } from '@testing-library/react-native';
import { withProgress } from '../../src/stores/progress';
import { launch, openTab, pause, tap, text, type } from '../support/app';
import { PHONES, hold } from '../support/device';
import { LARGEST, LONGEST } from '../support/extremes';
import { record } from '../support/sampleData';
import { faults } from './engine/faults';
import { focus, settle } from './engine/native';
import { inputWith, survey, surveyTyping } from './engine/survey';

const notes = 'Lot 24-0117, ground back to sound concrete, vacuumed and primed';

beforeEach(() =>
  launch({
    materials: [LONGEST],
    records: [LARGEST, record(2, { projectName: LARGEST.projectName, notes }), record(3)],
  }),
);

test('what a search found, with a tick that it hides', async () => {
  await openTab('Records');
  await tap('Select');
  await tap('Select all');
  type({ 'Search records': 'harbour' });
  await pause();
  expect([text('records-found'), text('records-hidden-ticks')]).not.toContain(null);
  expect(await survey({ fields: ['records-search'] })).toEqual([]);
});

describe('a slow search', () => {
  let finish;
  const end = () => act(async () => finish());
  async function begin() {
    withProgress('searchRecords', () => new Promise((resolve) => (finish = resolve)));
    await pause();
  }

  beforeEach(() => openTab('Records'));

  test('says so above the keyboard of a small phone', async () => {
    await begin();
    for (const fontScale of [1, 1.3, 2]) {
      hold(PHONES.small.upright, fontScale);
      await settle();
      await focus(inputWith('records-search'));
      expect(faults([/^Searching/])).toEqual([]);
    }
    await end();
  });

  test('leaves the field its focus as it begins and ends', async () => {
    expect(await surveyTyping('records-search', { begin, end })).toEqual([]);
  });
});

test('Same notes, from a project with the longest name', async () => {
  type({ 'Target total': '3' });
  await tap('Save as record');
  type({ 'Project name': 'Shed' });
  await pause();
  expect(text('same-notes')).toContain(LARGEST.projectName);
  expect(await survey({ fields: ['record-project'] })).toEqual([]);
});
