import { useCallback } from 'react';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Chip } from '../../components/buttons/Chip';
import { findLastNotes } from '../../utils/records/jobs';
import { visibleText } from '../../utils/words/invisible';
import { isolate } from '../../utils/words/isolate';
import { beginningOf } from '../../utils/words/shorten';
import { strings } from '../../utils/words/strings';
import { useFormValue } from '../common/form/FormContext';
import { useOffer } from './useOffer';

const words = strings.record;

const PREVIEW_LETTERS = 40;

/** Offers this material's latest notes, unless others have been typed. */
export function SameNotes({ inputs, onPick }) {
  const projectName = useFormValue('projectName') ?? '';
  const typedNotes = useFormValue('notes') ?? '';
  const { found, mayChange, isCurrent } = useOffer(
    useCallback((entries) => findLastNotes(projectName, inputs, entries), [inputs, projectName]),
  );

  // Another project's notes are offered only once this one is known to have none.
  if (!found || mayChange) return null;
  const { notes, otherProject } = found;
  const chosen = typedNotes === notes;
  if (typedNotes.trim() !== '' && !chosen) return null;
  const preview = isolate(beginningOf(visibleText(notes), PREVIEW_LETTERS));
  return (
    <ButtonRow>
      <Chip
        testID="same-notes"
        label={
          otherProject
            ? words.sameNotesAs(isolate(otherProject), preview)
            : words.sameNotes(preview)
        }
        endIcon="duplicate"
        chosen={chosen}
        // It keeps its place while a project is typed, so that the form does not jump with each key.
        disabled={!isCurrent}
        onPress={() => onPick(notes)}
      />
    </ButtonRow>
  );
}
