import { decimalMark } from '../../../api/locale';
import { useConfirm } from '../../../components/sheets/useConfirm';
import { familyQuestion } from '../../../utils/forms/familyQuestion';
import { Choice } from './Choice';
import { useForm } from './FormContext';

/** The recipe's unit. Between weight and volume it asks first, if that would empty anything. */
export function UnitChoice(props) {
  const { store, change, selectUnits } = useForm();
  const [dialog, ask] = useConfirm();

  function pick(unit) {
    const asked = familyQuestion(store.getState().form, unit, decimalMark);
    if (!asked) return change({ unit });
    const onKeep = () => change({ unit, ...asked.kept });
    return ask(asked.question, () => change({ unit }), { safe: true, onKeep });
  }

  return (
    <>
      <Choice name="unit" selectOptions={selectUnits} onPick={pick} {...props} />
      {dialog}
    </>
  );
}
