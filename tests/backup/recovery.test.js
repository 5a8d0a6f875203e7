import { storage } from '../../src/api/storage';
import { bucketKey } from '../../src/api/storage/collections';
import { backupOf, restoreFrom } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { material, storedValues } from '../support/sampleData';

jest.useFakeTimers();

const [first, second] = [1, 2].map((index) => material(index, { id: `a${index}`.padEnd(36, '0') }));
const KEY = bucketKey('materials', first.id);
const json = JSON.stringify;
const broken = (row) => ({ ...row, baseParts: null });

const found = () => storage.getAll('materials');
const carried = async () => JSON.parse(await backupOf()).damaged.map(({ text }) => text);

async function restoreOver(value, materials) {
  const file = await backupOf({ materials });
  engine.reset({ ...storedValues({}), [KEY]: value });
  const before = await carried();
  await restoreFrom(file);
  expect(await carried()).toEqual(before);
}

test.each([
  ['damaged rows', json([broken(first), broken(second)])],
  ['a value cut inside a row', json([first, second]).slice(0, -40)],
  ['a value cut inside an id', `[${json(first)},{"id":"a20`],
  ['a value with no id left', 'garbage'],
])('%s: a backup of all the rows ends the count, and the damage is kept', async (_, value) => {
  await restoreOver(value, [first, second]);
  expect(await found()).toMatchObject({ unreadable: 0, unreadableIds: [], newDamage: [] });

  const file = await backupOf();
  engine.reset();
  await restoreFrom(file);
  expect((await found()).unreadable).toBe(0);
});

test.each([
  ['damaged rows', json([broken(first), broken(second)]), [first]],
  ['a value that is cut', json([first, second]).slice(0, -40), [first]],
  ['a value with no id left', 'garbage', [material(3, { id: 'b3' })]],
])('%s: a row that the backup lacks is still counted', async (_, value, materials) => {
  await restoreOver(value, materials);
  expect(await found()).toMatchObject({ unreadable: 1, newDamage: [expect.any(String)] });
});

test('the same damage a second time is counted again', async () => {
  await restoreOver('garbage', [first]);
  engine.values[KEY] = 'garbage';
  expect((await found()).unreadable).toBe(1);
});

test('dismissed damage stays dismissed when it is moved, and other damage of its size is new', async () => {
  const dismiss = async () => {
    const { newDamage } = await found();
    await storage.transaction(({ dismissDamage }) => dismissDamage('materials', newDamage));
  };
  engine.reset({ ...storedValues({}), [KEY]: json([broken(first), second]) });
  await dismiss();
  expect(await found()).toMatchObject({ unreadable: 1, newDamage: [] });

  engine.values[KEY] = 'garbage';
  expect(await found()).toMatchObject({ unreadable: 1, newDamage: [expect.any(String)] });
  await dismiss();
  await storage.put('materials', second);
  expect(await found()).toMatchObject({ unreadable: 1, newDamage: [] });
});
