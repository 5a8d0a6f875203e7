import { useBackup } from '../../src/stores/backup';
import { useCalculator } from '../../src/stores/calculator';
import { useMaterials } from '../../src/stores/materials';
import { useRecordList } from '../../src/stores/recordList';
import { useRecords } from '../../src/stores/records';
import { useStartup } from '../../src/stores/startup';
import { useToasts } from '../../src/stores/toasts';

/** Forgets all that is not stored, as closing the app does. */
export function forgetState() {
  for (const store of [
    useBackup,
    useCalculator,
    useMaterials,
    useRecordList,
    useRecords,
    useStartup,
    useToasts,
  ]) {
    store.setState(store.getInitialState(), true);
  }
}
