import { screen } from '@testing-library/react-native';
import { launch, openTab, tap, texts } from '../support/app';
import { engine } from '../support/memoryEngine';
import { material, storedValues } from '../support/sampleData';

// As a later release would be, with one step.
jest.mock('../../src/api/storage/migrations', () => ({
  ...jest.requireActual('../../src/api/storage/migrations'),
  migrations: [{ materials: (row) => ({ ...row, name: row.name.replace('Old', 'New') }) }],
}));

test('a failed migration gets the error screen and leaves the data; Retry completes it', async () => {
  const before = storedValues({ materials: [material(0, { name: 'Old primer' })] });
  engine.reset(before);
  engine.failNextWrite();
  await launch();
  expect(screen.getByText(/could not be updated for this version/)).toBeVisible();
  expect(engine.values).toEqual(before);

  await tap('Retry');
  await openTab('Materials');
  expect(texts('material-row')).toEqual([expect.stringMatching(/^New primer/)]);
  expect(engine.values['settings:']).toContain('"schemaVersion":2');
});
