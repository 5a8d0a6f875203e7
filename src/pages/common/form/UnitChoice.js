import { useConfirm } from '../../../components/sheets/useConfirm';
import { reportSuccess } from '../../../stores/toasts';
import { needsNewRatio } from '../../../utils/forms/recipeForm';
import { describeMeasure } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { Choice } from './Choice';
import { useForm } from './FormContext';

/** The recipe's unit. Between weight and volume it asks first, unless the form is still `blank`. */
export function UnitChoice({ blank, ...props }) {
  const { store, change } = useForm();
  const [dialog, ask] = useConfirm();

  function pick(unit) {
    const { form } = store.getState();
    function apply() {
      change({ unit });
      // The kit size may be out of view, and would be saved away unnoticed.
      if (form.kitSize && !store.getState().form.kitSize) reportSuccess('clearKit');
    }
    if (!needsNewRatio(form, unit, blank)) return apply();
    const question = strings.form.confirmMeasure(
      describeMeasure(unit),
      form.unit,
      unit,
      Boolean(form.coveragePerCoat),
    );
    ask(question, apply, { safe: true });
  }

  return (
    <>
      <Choice name="unit" onPick={pick} {...props} />
      {dialog}
    </>
  );
}
