import { storage } from '../../src/api/storage';
import { engine } from '../support/memoryEngine';
import { material, record } from '../support/sampleData';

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

  expect(engine.values['records:aa']).toContain(`,${damaged},`);
  expect(await storage.getAll('records')).toEqual({
    rows: [inBucket(1), { ...inBucket(3), notes: 'Edited' }],
    unreadable: 1,
  });
});

test('a truncated value is set aside byte for byte, each time, and still counted', async () => {
  const first = json([inBucket(1), inBucket(2)]).slice(0, -40);
  const second = '{"not":"an array"}';
  engine.reset({ 'records:aa': first });
  expect(await storage.getAll('records')).toEqual({ rows: [], unreadable: 2 });
  await storage.remove('records', 'aa-1');
  expect(engine.values).toEqual({ 'records:aa': first });

  await storage.put('records', inBucket(3));
  engine.values['records:aa'] = second;
  await storage.put('records', inBucket(4));

  expect(engine.values['damaged:records:aa:1']).toBe(first);
  expect(engine.values['damaged:records:aa:2']).toBe(second);
  expect(await storage.getAll('records')).toEqual({ rows: [inBucket(4)], unreadable: 3 });
});

test('damaged settings are set aside, and do not lock the user out', async () => {
  engine.reset({ 'settings:': '[{"id":"app","schemaVer' });
  await storage.put('materials', material(0));
  expect(engine.values['damaged:settings::1']).toBe('[{"id":"app","schemaVer');
  expect(JSON.parse(engine.values['settings:'])).toMatchObject([{ schemaVersion: 1 }]);
  expect((await storage.getAll('materials')).rows).toEqual([material(0)]);
});

test.each(['garbage', '-4', '50001'])('a wrong count of %j is recounted', async (count) => {
  engine.reset({ 'records:aa': json([inBucket(1)]), 'count:records': count });
  await storage.put('records', inBucket(2));
  expect(engine.values['count:records']).toBe('2');
});

test('a field that this release does not know survives a neighbour’s save', async () => {
  engine.reset({ 'records:aa': json([{ ...inBucket(1), extra: 1 }]) });
  await storage.put('records', inBucket(2));
  expect((await storage.getAll('records')).rows[0].extra).toBe(1);
});
