import { useConfirm } from '../../../components/sheets/useConfirm';
import { emptiedByUnit } from '../../../utils/forms/recipeForm';
import { describeMeasure } from '../../../utils/words/describe';
import { settingNoun } from '../../../utils/words/describeSettings';
import { strings } from '../../../utils/words/strings';
import { Choice } from './Choice';
import { useForm } from './FormContext';

/** The recipe's unit. Between weight and volume it asks first, if that empties anything. */
export function UnitChoice(props) {
  const { store, change, selectUnits } = useForm();
  const [dialog, ask] = useConfirm();

  function pick(unit) {
    const { form } = store.getState();
    const emptied = emptiedByUnit(form, unit).map((setting) => settingNoun(setting, form));
    if (emptied.length === 0) return change({ unit });
    const [from, to] = [form.unit, unit].map(strings.optionLabel);
    const question = strings.form.confirmMeasure(describeMeasure(unit), from, to, emptied);
    return ask(question, () => change({ unit }), { safe: true });
  }

  return (
    <>
      <Choice name="unit" selectOptions={selectUnits} onPick={pick} {...props} />
      {dialog}
    </>
  );
}
