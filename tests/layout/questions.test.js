/** @jest-environment ./tests/layout/engine/environment.cjs */

import { fireEvent, screen } from '@testing-library/react-native';
import { launch, launchOn, openTab, pause, tap, text, type, wait } from '../support/app';
import { PHONES, hold } from '../support/device';
import { material } from '../support/sampleData';
import { faults, sightOf } from './engine/faults';
import { blur, dragTo, focus, focusedElement, settle } from './engine/native';
import { inputWith } from './engine/survey';

const epoxy = material(0, { name: 'Epoxy', coveragePerCoat: 0.5 });

// In each of these forms a thinner raises the question about the coverage.

async function openArea() {
  await launchOn(epoxy, [epoxy], 'area');
  type({ Area: '40' });
}

async function openCustomArea() {
  await launch({ settings: { lastMode: 'area' } });
  type({ Area: '40', 'Coverage per coat': '0.5' });
}

async function openEditor() {
  await launchOn(epoxy);
  await openTab('Materials');
  await tap('Edit Epoxy');
}

const FORMS = [
  ['Area', 'input', openArea],
  ['Custom’s Area', 'input', openCustomArea],
  ['the editor', 'material', openEditor],
];

const SCREENS = [
  ['a small phone', PHONES.small.upright, 1],
  ['a small phone with large text', PHONES.small.upright, 2],
  ['a usual phone', PHONES.usual.upright, 1],
  ['a usual phone on its side', PHONES.usual.sideways, 1],
  ['a large phone', PHONES.large.upright, 1],
  ['a large phone with a low keyboard', { ...PHONES.large.upright, keyboard: 260 }, 1],
];

async function typeThinner(prefix) {
  await settle();
  await focus(inputWith(`${prefix}-thinner`));
  fireEvent.changeText(focusedElement(), '5');
  await pause();
  await settle();
}

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await wait();
  await settle();
}

const answersAlone = (prefix) =>
  sightOf(`${prefix}-coverage-question`) !== 'whole' &&
  ['ready', 'unthinned'].some((answer) => sightOf(`${prefix}-coverage-${answer}`) !== 'none');

describe.each(SCREENS)('on %s', (_, phone, fontScale) => {
  beforeEach(() => hold(phone, fontScale));

  test.each(FORMS)('a thinner typed in %s stays in view', async (name, prefix, open) => {
    await open();
    await typeThinner(prefix);
    expect(text(`${prefix}-coverage-question`)).not.toBeNull();
    expect(focusedElement().props.testID).toBe(`${prefix}-thinner`);
    expect([faults(), answersAlone(prefix)]).toEqual([[], false]);

    await focus(inputWith(`${prefix}-additive`));
    expect([faults(), answersAlone(prefix)]).toEqual([[], false]);
    await blur();
    expect(answersAlone(prefix)).toBe(false);
  });

  test('a tap on the status closes the keyboard, and shows the question’s beginning', async () => {
    await openArea();
    await typeThinner('input');
    await press('result-status');
    expect(sightOf('input-coverage-question')).toMatch(/whole|beginning/);
    expect(focusedElement()?.props.testID).toBeUndefined();
  });

  test('a tap on the line above Save goes back up to the question’s beginning', async () => {
    await openEditor();
    await typeThinner('material');
    await blur();
    await dragTo(inputWith('material-notes'));
    await press('save-obstacle');
    expect(sightOf('material-coverage-question')).toMatch(/whole|beginning/);
  });

  test('a second question shows from its beginning, after a scroll to the first’s answers', async () => {
    await openArea();
    type({ Thinner: '5', Additive: '50' });
    await pause();
    await settle();
    await dragTo(screen.getByTestId('input-coverage-ready'));
    await press('input-coverage-ready');
    expect(text('input-coverage-question')).toMatch(/thinner/);
    expect(sightOf('input-coverage-question')).toMatch(/whole|beginning/);
  });
});

test('a question that has waited comes into view when the keyboard closes', async () => {
  await openArea();
  await typeThinner('input');
  expect(sightOf('input-coverage-question')).toBe('none');
  await blur();
  expect(sightOf('input-coverage-question')).toBe('whole');
});

test('a question that the user scrolls to and opens stays, though a field has the focus', async () => {
  await openArea();
  await typeThinner('input');
  await press('input-coverage-ready');
  await focus(inputWith('input-area'));
  await dragTo(screen.getByTestId('input-coverage-change'));
  await press('input-coverage-change');
  expect(sightOf('input-coverage-question')).toBe('whole');
});
