import { useState } from 'react';
import { newId } from '../../api/ids';
import { SaveBar } from '../../components/buttons/SaveBar';
import { FormScroll } from '../../components/fields/FormScroll';
import { useConfirm } from '../../components/sheets/useConfirm';
import { saveMaterial, useMaterials } from '../../stores/materials';
import { NEW_MATERIAL } from '../../utils/materials/materialForm';
import { strings } from '../../utils/words/strings';
import { RecipeContext } from '../common/form/RecipeContext';
import { useLeaveGuard } from '../common/form/useLeaveGuard';
import { Page } from '../common/page/Page';
import { MaterialFields } from './MaterialFields';
import { useMaterialForm } from './useMaterialForm';

/** Edits the material whose `id` is in the route, or a new one. */
export function MaterialEditor({ navigation, route }) {
  const [material] = useState(
    () => useMaterials.getState().byId.get(route.params?.id) ?? NEW_MATERIAL,
  );
  const [id] = useState(() => material.id ?? newId());
  const [dialog, ask] = useConfirm();
  const { recipe, values, obstacle, nameTaken, edited } = useMaterialForm(material, ask);
  const leave = useLeaveGuard(edited, ask);

  async function save() {
    if (await saveMaterial(id, values)) leave(navigation.goBack);
  }

  return (
    <Page
      title={material === NEW_MATERIAL ? strings.editor.newTitle : strings.editor.editTitle}
      onBack={navigation.goBack}
      footer={<SaveBar testID="material-save" obstacle={obstacle} onSave={save} />}
    >
      <FormScroll>
        <RecipeContext value={recipe}>
          <MaterialFields nameTaken={nameTaken} />
        </RecipeContext>
      </FormScroll>
      {dialog}
    </Page>
  );
}
