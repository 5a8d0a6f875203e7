import { useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { decimalMark } from '../../api/locale';
import { useMaterials } from '../../stores/materials';
import { isEdited } from '../../utils/fields/readFields';
import { withUnit } from '../../utils/fields/recipeForm';
import { materialForm, readMaterialForm } from '../../utils/materials/materialForm';
import { nameIsTaken } from '../../utils/materials/materialNames';
import { sameFamily } from '../../utils/mix/units';
import { describeMeasure } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';

/** The editor's form for `material`, with the `recipe` that its shared fields bind to. */
export function useMaterialForm(material, ask) {
  const [recipe] = useState(() => {
    const store = createStore(() => ({ form: materialForm(material, decimalMark) }));
    const change = (update) => store.setState(({ form }) => ({ form: update(form) }));

    function setUnit(unit) {
      const current = store.getState().form.unit;
      const apply = () => change((form) => withUnit(form, unit));
      if (material.id === null || sameFamily(current, unit)) return apply();
      const question = strings.editor.confirmMeasure(describeMeasure(unit), current, unit);
      ask(question, apply, { safe: true });
    }

    const setField = (field, value) => change((form) => ({ ...form, [field]: value }));
    return { store, setField, setUnit, idPrefix: 'material' };
  });

  const { form } = useStore(recipe.store);
  // As they were on opening, so that a new material does not clash with itself once saved.
  const [others] = useState(() => useMaterials.getState().rows);
  const isTaken = useMemo(() => nameIsTaken(others, material.id), [others, material.id]);
  const nameTaken = isTaken(form.name ?? '');
  const { values, obstacle } = readMaterialForm(form, decimalMark);

  return {
    recipe,
    values,
    nameTaken,
    obstacle: nameTaken ? strings.obstacle.fix('name') : obstacle,
    edited: isEdited(form, recipe.store.getInitialState().form),
  };
}
