import { storage } from '../../src/api/storage';
import { engine } from '../support/memoryEngine';
import { idOf, material, record, storedValues, times } from '../support/sampleData';

const inBucket = (number) => ({ ...record(number), id: `aa-${number}` });
const json = JSON.stringify;

test.each([
  '{ "id" : "aa-9",\n"base": 1e999, "thinner": 1.50, "notes": "],\\"{\\u00e9\\\\" }',
  '12345678901234567890',
  'null',
  '[[1,2],{}]',
  json({ ...inBucket(9), figures: undefined }),
  json({ ...inBucket(9), createdAt: 'yesterday' }),
  json({ ...inBucket(9), createdAt: '2027-01-06T29:00:00.000Z' }),
  json({ ...inBucket(9), inputs: { ...inBucket(9).inputs, baseParts: 0 } }),
  json({ ...inBucket(9), id: 'bb-in-the-wrong-bucket' }),
  json(inBucket(1)),
])('a damaged row (%#) is counted, and kept byte for byte through later saves', async (damaged) => {
  engine.reset({ 'records:aa': `[${json(inBucket(1))},${damaged},${json(inBucket(2))}]` });
  await storage.put('records', inBucket(3));
  await storage.remove('records', 'aa-2');
  await storage.put('records', { ...inBucket(3), notes: 'Edited' });

  expect(engine.values['records:aa']).toContain(`,${damaged}]`);
  expect(await storage.getAll('records')).toMatchObject({
    rows: [inBucket(1), { ...inBucket(3), notes: 'Edited' }],
    unreadable: 1,
  });
});

test('a truncated value is set aside byte for byte, each time, and still counted', async () => {
  const first = json([inBucket(1), inBucket(2)]).slice(0, -40);
  const second = '{"not":"an array"}';
  engine.reset({ 'records:aa': first });
  expect(await storage.getAll('records')).toMatchObject({ rows: [], unreadable: 2 });
  await storage.remove('records', 'aa-1');
  expect(engine.values).toEqual({ 'records:aa': first });

  await storage.put('records', inBucket(3));
  engine.values['records:aa'] = second;
  await storage.put('records', inBucket(4));

  expect(engine.values['damaged:records:aa:1']).toBe(first);
  expect(engine.values['damaged:records:aa:2']).toBe(second);
  expect(await storage.getAll('records')).toMatchObject({ rows: [inBucket(4)], unreadable: 3 });
});

test('damaged settings are set aside, and do not lock the user out', async () => {
  engine.reset({ 'settings:': '[{"id":"app","schemaVer' });
  await storage.put('materials', material(0));
  expect(engine.values['damaged:settings::1']).toBe('[{"id":"app","schemaVer');
  expect(JSON.parse(engine.values['settings:'])).toMatchObject([
    { schemaVersion: storage.schemaVersion },
  ]);
  expect((await storage.getAll('materials')).rows).toEqual([material(0)]);
});

test.each(['garbage', '-4', '50000', '50001', 1e30, {}])(
  'a wrong count of %j is recounted',
  async (count) => {
    engine.reset({ 'records:aa': json([inBucket(1)]), 'count:records': count });
    await storage.put('records', inBucket(2));
    expect(engine.values['count:records']).toBe('2');
  },
);

test('a field that this release does not know survives a neighbour’s save', async () => {
  engine.reset({ 'records:aa': json([{ ...inBucket(1), extra: 1 }]) });
  await storage.put('records', inBucket(2));
  expect((await storage.getAll('records')).rows[0].extra).toBe(1);
});

const ids = async (name) => (await storage.getAll(name)).rows.map(({ id }) => id);

test.each([0, -1, 1.5, '1', null, 1e300])('a version of %j locks nobody out', async (version) => {
  const settings = { schemaVersion: version };
  engine.reset(storedValues({ materials: [material(0)], records: [inBucket(1)], settings }));
  await storage.put('records', inBucket(2));
  expect([await ids('materials'), await ids('records')]).toEqual([[idOf(0)], ['aa-1', 'aa-2']]);
  expect(JSON.parse(engine.values['settings:'])[0].schemaVersion).toBe(storage.schemaVersion);
});

test.each([42, true, { a: 1 }, 10n])(
  'a value that is not text (%#) hides no other',
  async (odd) => {
    engine.reset({ 'records:aa': odd, 'records:bb': json([{ ...record(1), id: 'bb-1' }]) });
    await storage.put('records', inBucket(1));
    expect(await ids('records')).toEqual(['aa-1', 'bb-1']);
    expect((await storage.getAll('records')).unreadable).toBe(1);
  },
);

test('a doubled id stays away once it is deleted, and its second row is kept', async () => {
  engine.reset({ 'records:aa': json([inBucket(1), { ...inBucket(1), notes: 'Twin' }]) });
  await storage.remove('records', 'aa-1');
  expect(await storage.getAll('records')).toMatchObject({ rows: [], unreadable: 1 });
  expect(engine.values['damaged:records:list:1']).toContain('Twin');
});

test('a value too large for Android hides no other, and is never overwritten', async () => {
  const huge = json([{ ...inBucket(1), notes: 'x'.repeat(3e6) }]);
  engine.reset({ 'records:aa': huge, 'records:bb': json([{ ...record(1), id: 'bb-1' }]) });
  expect(await storage.getAll('records')).toMatchObject({ rows: [{ id: 'bb-1' }], unreadable: 1 });
  await expect(storage.put('records', inBucket(2))).rejects.toThrow('valueTooLarge');
  expect(engine.values['records:aa']).toBe(huge);
});

test('a value that Android could not read back is never written', async () => {
  const rows = times(700, (number) => ({ ...inBucket(number), notes: '塗'.repeat(1000) }));
  const work = storage.transaction(({ putMany }) => putMany('records', rows));
  await expect(work).rejects.toThrow('valueTooLarge');
  expect(engine.values).toEqual({});
});
