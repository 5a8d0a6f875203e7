import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { strings } from '../../../utils/words/strings';
import { useTestID } from '../../common/form/FormContext';

function RestoreButton({ name, text, onRestore }) {
  const label = strings.form.restore(strings.fields[name], text);
  return (
    <Button
      testID={`${useTestID(name)}-restore`}
      variant="link"
      label={label}
      onPress={() => onRestore(name)}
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
