import { screen } from '@testing-library/react-native';
import {
  choose,
  front,
  launch,
  openTab,
  stored,
  tap,
  tapRecord,
  text,
  texts,
  type,
  editMaterial,
  field,
} from '../support/app';
import { backupOf, contents } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { phone } from '../support/phone';
import { idOf, material, record, times } from '../support/sampleData';

const primer = material(0, { name: 'Primer' });
const topcoat = material(1, { name: 'Topcoat' });
const roof = (text) => record(2, { projectName: 'Roof', ...text }, primer);

const USE_ALL = 'Use all the backup’s, keep my notes';

/** Backs up the running app. Resolves to the phone's stored `values`, and the `file`. */
async function backUp() {
  await openTab('Calculator');
  await tap('About');
  await tap('Back up');
  await tap('Back');
  return { values: { ...engine.values }, file: phone.saved.pop().contents };
}

/** Starts the app on what is stored, or on `data`, and opens a file up to the question. */
async function ask(file, data) {
  phone.chosen = { contents: file };
  await launch(data);
  await tap('About');
  await tap('Restore');
}

async function editNotes(notes) {
  await openTab('Records');
  await tapRecord('Roof');
  type({ Notes: notes });
  await tap('Save');
  await launch();
}

async function shownNotes() {
  await tap('Back');
  await openTab('Records');
  await tapRecord('Roof');
  return field('Notes').props.value;
}

const spoken = (options) =>
  front()
    .getAllByRole('radio', options)
    .map(({ props }) => props.accessibilityLabel);
const picked = () => spoken({ checked: true }).map((label) => label.split('.')[0]);

test.each([
  ['Lot 4471-2', 'Lot 4471'],
  ['Mix 4:1:1', 'Mix 4:1'],
  ['Lot 4471-2', ''],
])('notes corrected from %j to %j after a backup stay corrected', async (old, corrected) => {
  await launch({ records: [roof({ notes: old })] });
  const { file } = await backUp();
  await editNotes(corrected);
  await ask(file);
  expect([text('restore-own'), text('restore-backup'), picked()]).toEqual([
    `This phone’s${corrected || '(empty)'}`,
    `The backup’s${old}`,
    ['This phone’s'],
  ]);
  await tap('Restore');
  expect(text('toast')).toBe('Backup restored');
  expect(await shownNotes()).toBe(corrected);
});

/** Two phones begin with `data`, and each makes its edit. `answer(index)` meets the other's backup. */
async function exchange(data, edits, answer) {
  const phones = [];
  for (const edit of edits) {
    await launch(data);
    await edit();
    phones.push(await backUp());
  }
  for (const index of [0, 1]) {
    screen.unmount();
    engine.reset(phones[index].values);
    await ask(phones[1 - index].file);
    await answer(index);
  }
}

test('two phones that each corrected a material both end with both corrections', () =>
  exchange(
    { materials: [primer, topcoat] },
    [
      () => editMaterial('Primer', () => type({ Thinner: '5' })),
      () => editMaterial('Topcoat', () => type({ Thinner: '8' })),
    ],
    async (index) => {
      await choose(new RegExp(`^The backup’s. Recipe of ${['Topcoat', 'Primer'][index]}`));
      await tap('Restore');
      const thinners = (await stored('materials')).map(({ name, thinnerPct }) => [
        name,
        thinnerPct,
      ]);
      expect(Object.fromEntries(thinners)).toEqual({ Primer: 5, Topcoat: 8 });
    },
  ));

test('two phones that each added to a record’s notes can keep both', () =>
  exchange(
    { records: [roof({ notes: 'Lot 7' })] },
    [() => editNotes('Lot 7\nDry'), () => editNotes('Lot 7\nSecond coat')],
    async (index) => {
      const both = ['Lot 7\nDry\nSecond coat', 'Lot 7\nSecond coat\nDry'][index];
      expect(text('restore-both')).toBe(`Both${both}`);
      await choose(/^Both/);
      await tap('Restore');
      expect(await shownNotes()).toBe(both);
    },
  ));

describe('with a difference of each kind', () => {
  const LONG = 'Stir well. '.repeat(45).trim();
  const own = {
    materials: [{ ...primer, baseParts: 40, kitSize: 30, notes: LONG }],
    records: [roof({ notes: 'Dry' })],
  };
  const other = {
    materials: [
      { ...primer, name: 'Sealer', baseParts: 4, thinnerPct: 5, kitSize: 30, notes: 'Shake first' },
    ],
    records: [roof({ projectName: 'Hall', colorCode: 'Red', notes: 'Damp' }), record(3)],
  };

  beforeEach(async () => ask(await backupOf(other), own));

  test('both versions show in full, and each choice starts at this phone’s', () => {
    expect(text('restore-summary')).toBe(
      'Adds 1 record. The backup has 6 differences. Only what you choose changes.',
    );
    expect(texts('restore-difference')).toEqual([
      'PrimerNameThis phone’sPrimerThe backup’sSealer',
      expect.stringMatching(
        /^PrimerRecipe · differs in ratio and thinnerThis phone’s.*Ratio40 : 1Thinner0 %.*30 kg.*The backup’s.*Ratio4 : 1Thinner5 %.*30 kg/,
      ),
      `PrimerNotesThis phone’s${LONG}The backup’sShake first`,
      'Roof4 Mar 2024, 19:26 · PrimerProject nameThis phone’sRoofThe backup’sHall',
      'Roof4 Mar 2024, 19:26 · PrimerColour or codeThis phone’s(empty)The backup’sRed',
      'Roof4 Mar 2024, 19:26 · PrimerNotesThis phone’sDryThe backup’sDampBothDry\nDamp',
    ]);
    expect([picked(), text('restore-count')]).toEqual([
      times(6, () => 'This phone’s'),
      'Changes 0 of 6',
    ]);
  });

  test('a screen reader names each choice with its row', () => {
    expect(spoken().filter((label) => !/ of (Primer|Roof · 4 Mar 2024)/.test(label))).toEqual([]);
    expect(spoken().slice(-3)).toEqual([
      'This phone’s. Notes of Roof · 4 Mar 2024, 19:26 · Primer: Dry',
      'The backup’s. Notes of Roof · 4 Mar 2024, 19:26 · Primer: Damp',
      'Both. Notes of Roof · 4 Mar 2024, 19:26 · Primer: Dry\nDamp',
    ]);
  });

  test('one button picks the backup’s without dropping notes, and each can be taken back', async () => {
    await tap(USE_ALL);
    expect(picked()).toEqual([
      'The backup’s',
      'The backup’s',
      'This phone’s',
      'The backup’s',
      'The backup’s',
      'Both',
    ]);
    await choose(/^This phone’s. Project name/);
    expect(text('restore-count')).toBe('Changes 4 of 6');
    await tap('Restore');
    expect(await stored('materials')).toMatchObject([
      { name: 'Sealer', baseParts: 4, thinnerPct: 5, notes: LONG },
    ]);
    expect(await stored('records')).toContainEqual({
      ...roof({ colorCode: 'Red', notes: 'Dry\nDamp' }),
      updatedAt: expect.stringMatching(/^2027/),
    });
  });

  test('Cancel stores nothing, and the next question starts afresh', async () => {
    const before = await contents();
    await tap(USE_ALL);
    await tap('Cancel');
    expect(await contents()).toEqual(before);
    await tap('Restore');
    expect(text('restore-count')).toBe('Changes 0 of 6');
  });
});

test('what becomes of a taken name follows the choices', async () => {
  const other = [
    { ...primer, name: 'Topcoat' },
    { ...topcoat, name: 'Sealer' },
    material(2, { name: 'Primer' }),
  ];
  await ask(await backupOf({ materials: other }), { materials: [primer, topcoat] });
  const added = /“Primer” is added as “Primer \(restored\)”, as its name is taken\./;
  const taken = 'That name is taken, so it becomes “Topcoat (restored)”.';
  const said = () => [added, taken].map((words) => front().queryByText(words) !== null);
  expect(said()).toEqual([true, false]);
  await choose(/^The backup’s. Name of Primer/);
  expect(said()).toEqual([false, true]);
  await choose(/^The backup’s. Name of Topcoat/);
  expect(said()).toEqual([false, false]);
  await tap('Restore');
  expect((await stored('materials')).map(({ name }) => name).sort()).toEqual([
    'Primer',
    'Sealer',
    'Topcoat',
  ]);
});

test('of thousands of differences few are drawn, and the one button reaches all', async () => {
  const data = (notes) => {
    const one = roof({ notes });
    return { records: times(2000, (index) => ({ ...one, id: idOf(index) })) };
  };
  await ask(await backupOf(data('Damp')), data('Dry'));
  expect(texts('restore-difference').length).toBeLessThan(30);
  await tap(USE_ALL);
  await tap('Restore');
  expect((await stored('records')).map(({ notes }) => notes)).toEqual(
    times(2000, () => 'Dry\nDamp'),
  );
});
