import { useShallow } from 'zustand/shallow';
import { decimalMark } from '../../../api/locale';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { changeForm, useCalculator } from '../../../stores/calculator';
import { CUSTOM } from '../../../utils/forms/recipeForm';
import { formatNumber } from '../../../utils/numbers/decimal';
import { strings } from '../../../utils/words/strings';
import { useTestID } from '../../common/form/FormContext';

const DEFAULTS = { coats: 'defaultCoats', wastePct: 'defaultWastePct' };

function selectDefaultsChanged({ material, input }) {
  const changed = Object.entries(material === CUSTOM ? {} : DEFAULTS)
    .filter(([name, own]) => input[name] !== material[own])
    .map(([name, own]) => [name, formatNumber(material[own], decimalMark)]);
  return Object.fromEntries(changed);
}

/** The material's own text for each of coats and waste that differs from it. */
export const useDefaultsChanged = () => useCalculator(useShallow(selectDefaultsChanged));

function RestoreButton({ name, text, onRestore }) {
  return (
    <Button
      testID={`${useTestID(name)}-restore`}
      variant="link"
      label={strings.form.restore(strings.fields[name], text)}
      onPress={() => (onRestore ? onRestore(name) : changeForm({ [name]: text }))}
    />
  );
}

/** The way back for each field in `changes`, which holds the material's own value as text. */
export function RestoreButtons({ changes, onRestore }) {
  const entries = Object.entries(changes);
  if (entries.length === 0) return null;
  return (
    <ButtonRow>
      {entries.map(([name, text]) => (
        <RestoreButton key={name} name={name} text={text} onRestore={onRestore} />
      ))}
    </ButtonRow>
  );
}
