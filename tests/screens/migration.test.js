import { screen } from '@testing-library/react-native';
import version1 from '../fixtures/version1.json';
import { launch, openTab, tap, texts } from '../support/app';
import { engine } from '../support/memoryEngine';

test('a failed migration gets the error screen and leaves the data; Retry completes it', async () => {
  engine.reset(version1);
  engine.failNextWrite();
  await launch();
  expect(screen.getByText(/could not be updated for this version/)).toBeVisible();
  expect(engine.values).toEqual(version1);

  await tap('Retry');
  await openTab('Materials');
  expect(texts('material-row')).toHaveLength(2);
  expect(engine.values['settings:']).not.toContain('"schemaVersion":1,');
});
