import { create } from 'zustand';
import { clearOldFiles } from '../api/files/newFiles';
import { decimalMark } from '../api/locale';
import { logError } from '../api/log';
import { storage } from '../api/storage';
import { reset } from '../utils/calculator/calculation';
import { Refusal } from '../utils/Refusal';
import { update, useCalculator } from './calculator';
import { showMaterials, useMaterials } from './materials';
import { useRecordList } from './recordList';
import { useRecords } from './records';
import { resume } from './remember';
import { reportFailure } from './toasts';

/**
 * `status` is 'starting', 'running' or 'blocked', with the `reason` the data cannot be opened.
 * Until the settings have been read it is not `resumed`, and must not write a calculation over them.
 */
export const useStartup = create(() => ({ status: 'starting', reason: null, resumed: false }));

/** Reads the settings and materials. It is also what their Retry buttons call. */
export async function openData() {
  try {
    const { settings, materials } = await storage.transaction(async ({ settings, getAll }) => ({
      settings,
      materials: await getAll('materials'),
    }));
    const { resumed } = useStartup.getState();
    useStartup.setState({ resumed: true });
    showMaterials(materials);
    if (!resumed) resume(settings);
  } catch (error) {
    if (error instanceof Refusal) {
      if (error.cause) logError('openData', error.cause);
      useStartup.setState({ status: 'blocked', reason: error.reason });
      return;
    }
    // A failed read does not stop the app: Custom needs no stored data.
    useMaterials.setState({ status: 'failed' });
    reportFailure('loadMaterials', error);
  }
  useStartup.setState({ status: 'running', reason: null });
}

// A save or a restore can bring the materials back after a failed start. The settings must follow.
useMaterials.subscribe(({ status }, previous) => {
  if (previous.status === 'failed' && status === 'ready' && !useStartup.getState().resumed)
    openData();
});

/** After a crash, drops whatever in memory may have caused it. What is stored stays. */
export function recover() {
  update(reset(useCalculator.getState(), decimalMark));
  useRecordList.setState(useRecordList.getInitialState());
  useRecords.setState(useRecords.getInitialState());
}

export async function start() {
  await openData();
  await clearOldFiles();
}
