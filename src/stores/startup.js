import { create } from 'zustand';
import { clearOldFiles } from '../api/files/newFiles';
import { storage } from '../api/storage';
import { Refusal } from '../utils/Refusal';
import { resetCalculator, resume } from './calculator';
import { showMaterials, useMaterials } from './materials';
import { useRecords } from './records';
import { reportFailure, reportSuccess } from './toasts';

/** `status` is 'starting', 'running' or 'blocked', with the `reason` the data cannot be opened. */
export const useStartup = create(() => ({ status: 'starting', reason: null }));

/** Reads the settings and materials. It is also what their Retry buttons call. */
export async function loadMaterials() {
  try {
    const { settings, materials } = await storage.transaction(async ({ settings, getAll }) => ({
      settings,
      materials: await getAll('materials'),
    }));
    showMaterials(materials);
    resume(settings);
    reportSuccess('loadMaterials');
  } catch (error) {
    if (error instanceof Refusal) {
      useStartup.setState({ status: 'blocked', reason: error.reason });
      return;
    }
    // A failed read does not stop the app: Custom needs no stored data.
    useMaterials.setState({ status: 'failed' });
    reportFailure('loadMaterials', error);
  }
  useStartup.setState({ status: 'running', reason: null });
}

/** After a crash, drops whatever in memory may have caused it. What is stored stays. */
export function recover() {
  resetCalculator();
  useRecords.setState(useRecords.getInitialState());
}

export async function start() {
  await loadMaterials();
  await clearOldFiles();
}
