import { useCallback } from 'react';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Chip } from '../../components/buttons/Chip';
import { findLastNotes } from '../../utils/records/jobs';
import { visibleText } from '../../utils/words/invisible';
import { isolate } from '../../utils/words/isolate';
import { shorten } from '../../utils/words/shorten';
import { strings } from '../../utils/words/strings';
import { useForm, useFormValue } from '../common/form/FormContext';
import { useOffer } from './useOffer';

const PREVIEW_LETTERS = 40;

/** Offers the notes of the project's last mix of this material, unless others have been typed. */
export function SameNotes({ inputs }) {
  const { change } = useForm();
  const projectName = useFormValue('projectName') ?? '';
  const typedNotes = useFormValue('notes') ?? '';
  const { found: notes, isCurrent } = useOffer(
    useCallback((entries) => findLastNotes(projectName, inputs, entries), [inputs, projectName]),
  );

  const preview = isCurrent && shorten(visibleText(notes), PREVIEW_LETTERS);
  const chosen = typedNotes === notes;
  if (!preview || (typedNotes.trim() !== '' && !chosen)) return null;
  return (
    <ButtonRow>
      <Chip
        testID="same-notes"
        label={strings.record.sameNotes(isolate(preview))}
        endIcon="duplicate"
        chosen={chosen}
        onPress={() => change({ notes })}
      />
    </ButtonRow>
  );
}
