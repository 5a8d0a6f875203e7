import { isDeleted, useMaterials } from '../../../stores/materials';
import { isolate } from '../../../utils/words/isolate';
import { strings } from '../../../utils/words/strings';

/** The name a record froze, marked "(deleted)" once its preset is known to be gone. */
export function useRecordMaterialName({ materialId, materialName }) {
  const deleted = useMaterials((state) => isDeleted(state, materialId));
  const name = isolate(materialName);
  return deleted ? strings.records.deletedMaterial(name) : name;
}
