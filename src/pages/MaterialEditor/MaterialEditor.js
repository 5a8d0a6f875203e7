import { useRef, useState } from 'react';
import { newId } from '../../api/ids';
import { decimalMark } from '../../api/locale';
import { SaveBar } from '../../components/buttons/SaveBar';
import { FormScroll } from '../../components/fields/FormScroll';
import { useConfirm } from '../../components/sheets/useConfirm';
import { pickNew, useCalculator } from '../../stores/calculator';
import { saveMaterial, useMaterials } from '../../stores/materials';
import { withParametersOnScreen } from '../../utils/calculator/changes';
import { MATERIAL_FIELDS } from '../../utils/fields/fields';
import { NEW_MATERIAL } from '../../utils/forms/recipeForm';
import {
  materialForm,
  readMaterialForm,
  withMaterialChanges,
} from '../../utils/materials/materialForm';
import { nameIsTaken } from '../../utils/materials/materialNames';
import { isolate } from '../../utils/words/isolate';
import { strings } from '../../utils/words/strings';
import { FormContext } from '../common/form/FormContext';
import { useLeaveGuard } from '../common/form/useLeaveGuard';
import { useLocalForm } from '../common/form/useLocalForm';
import { Page } from '../common/page/Page';
import { MaterialFields } from './MaterialFields';
import { RecipeChanges } from './RecipeChanges';

const words = strings.editor;

function setUpForm(opened, fromCalculator) {
  // As they are on opening, so that a new material does not clash with itself once saved.
  const isTaken = nameIsTaken(useMaterials.getState().rows, opened?.id);
  const own = materialForm(opened ?? NEW_MATERIAL, decimalMark);
  const form = fromCalculator ? withParametersOnScreen(own, useCalculator.getState()) : own;
  return {
    fields: MATERIAL_FIELDS,
    idPrefix: 'material',
    start: opened ? own : form,
    form,
    read: (typed) => readMaterialForm(typed, decimalMark, isTaken),
    apply: withMaterialChanges,
  };
}

/** Edits the material whose `id` is in the route, or a new one, with values `fromCalculator` or not. */
export function MaterialEditor({ navigation, route }) {
  const { id: openedId, fromCalculator } = route.params ?? {};
  const [opened] = useState(() => useMaterials.getState().byId.get(openedId));
  const [id] = useState(() => opened?.id ?? newId());
  const { binding, obstacle, edited, locked } = useLocalForm(() =>
    setUpForm(opened, fromCalculator),
  );
  const form = useRef(null);
  const [dialog, ask] = useConfirm();
  const leave = useLeaveGuard(edited, ask, locked);

  /** Without the `base` that it is an edit of, the whole form is stored. */
  async function save(base) {
    const onGone = () => ask(words.confirmRevive(isolate(base.name)), save, { safe: true });
    const saved = await binding.submit((values) =>
      saveMaterial(id, values, { opened: base, onGone }),
    );
    if (!saved) return;
    if (!opened) pickNew(id, fromCalculator);
    leave(navigation.goBack);
  }

  return (
    <Page
      title={opened ? words.editTitle : words.newTitle}
      onBack={navigation.goBack}
      footer={
        <SaveBar
          testID="material-save"
          obstacle={obstacle}
          onObstaclePress={() => form.current.reveal(binding.store.getState().blocked[0])}
          saving={locked}
          onSave={() => save(opened)}
        />
      }
    >
      <FormContext value={binding}>
        <FormScroll ref={form}>
          <MaterialFields />
        </FormScroll>
        {opened && <RecipeChanges stored={opened} />}
      </FormContext>
      {dialog}
    </Page>
  );
}
