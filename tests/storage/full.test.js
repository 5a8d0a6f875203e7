import { backUp } from '../../src/stores/backup';
import { deleteMaterial, saveMaterial } from '../../src/stores/materials';
import { addRecord, deleteRecords, editRecord } from '../../src/stores/recordChanges';
import { exportRecords } from '../../src/stores/sharing';
import { backupOf, open, restoreFrom, toast } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { documents, phone } from '../support/phone';
import { forgetState } from '../support/restart';
import { idOf, material, record, storedValues } from '../support/sampleData';

jest.useFakeTimers();

const roof = record(1);
const START = storedValues({ materials: [material(0)], records: [roof, record(2)] });
const FULL = /^Could not [^]*[^.]\. The storage is full\./;

const failure = (message, more) => Object.assign(new Error(message), more);

let file;
beforeEach(async () => {
  file = await backupOf({ records: [record(7)] });
  forgetState();
  engine.reset(START);
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['Android', failure('database or disk is full (code 13 SQLITE_FULL)')],
  ['iOS', failure('Error code: 13, message: database or disk is full')],
  ['a browser', failure('', { name: 'QuotaExceededError' })],
])('a full database in %s', (_, error) => {
  test.each([
    ['saving a material', () => saveMaterial(idOf(9), material(9))],
    ['deleting a material', () => deleteMaterial(idOf(0))],
    ['saving a record', () => addRecord(idOf(9), roof, roof)],
    ['editing a record', () => editRecord(roof, { ...roof, notes: 'Dry' })],
    ['deleting records', () => deleteRecords([roof.id, idOf(2)])],
    ['a restore', () => restoreFrom(file)],
  ])('is named when %s fails', async (_, action) => {
    engine.failWrites(error);
    expect(await action()).toBe(false);
    expect(toast()).toMatch(FULL);
    expect(engine.values).toEqual(START);
  });
});

describe.each([
  ['Android', failure('write failed: ENOSPC (No space left on device)', { code: 'RNFS' })],
  [
    'iOS',
    failure('The operation couldn’t be completed. (RNFS error 0.)', {
      code: 'RNFS:0',
      userInfo: {
        ExceptionReason: '*** -[NSConcreteFileHandle writeData:]: No space left on device',
      },
    }),
  ],
])('a full cache on %s', (_, error) => {
  test.each([
    ['a backup', backUp],
    ['an export', () => exportRecords([roof])],
  ])('is named when %s fails, and no file is left', async (_, action) => {
    phone.writeError = error;
    await action();
    expect([toast(), phone.files.size]).toEqual([expect.stringMatching(FULL), 0]);
  });
});

test.each([
  'write failed: ENOSPC (No space left on device)',
  '“chosen” couldn’t be copied to “a copy” because there isn’t enough space.',
])('no room for a copy of the chosen file is named: %s', async (copyError) => {
  jest.spyOn(documents, 'keepLocalCopy').mockResolvedValue([{ status: 'error', copyError }]);
  expect([await open(file), toast()]).toEqual([null, expect.stringMatching(FULL)]);
});
