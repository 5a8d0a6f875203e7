import { launch, openTab, texts } from '../support/app';
import { engine } from '../support/memoryEngine';
import { material, record, storedValues } from '../support/sampleData';

const primer = material(0, { id: 'a-primer', name: 'Primer' });
const gone = material(1, { id: 'b-gone', name: 'Topcoat' });
const records = [record(2, {}, gone), record(3, {}, primer)];

test.each([
  ['its row', 'materials:a', JSON.stringify([{ ...primer, baseParts: null }])],
  ['its whole value', 'materials:a', 'garbage'],
  ['a value set aside', 'damaged:materials:a:1', 'garbage'],
])('a material is not called deleted when %s is unreadable', async (_, key, value) => {
  engine.reset({ ...storedValues({ records }), [key]: value });
  await launch();
  await openTab('Records');
  expect(texts('record-row').map((row) => row.includes('(deleted)'))).toEqual([false, true]);
});
