import { isDeleted, useMaterials } from '../../../stores/materials';
import { recordedName } from '../../../utils/records/describeTotals';

/** The name a record froze, with "(deleted)" once its material is known to be gone. */
export function useRecordMaterialName(record) {
  const deleted = useMaterials((state) => isDeleted(state, record.materialId));
  return recordedName(record, deleted);
}
