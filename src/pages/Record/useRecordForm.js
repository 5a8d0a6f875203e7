import { useState } from 'react';
import { editRecord } from '../../stores/recordChanges';
import { findRecord, useRecords } from '../../stores/records';
import { RECORD_FIELDS } from '../../utils/fields/fields';
import { mapFields } from '../../utils/fields/kinds';
import { recordText } from '../../utils/records/record';
import { strings } from '../../utils/words/strings';
import { useLocalForm } from '../common/form/useLocalForm';

/** The `record` with this `id` and the form for its text. `ask` is from useConfirm. */
export function useRecordForm(id, ask) {
  const listed = useRecords((state) => findRecord(state, id));
  // A record that has been deleted stays on show for as long as its page does.
  const [record, setRecord] = useState(listed);
  if (listed && listed !== record) setRecord(listed);

  const { binding, ...state } = useLocalForm(() => ({
    fields: RECORD_FIELDS,
    idPrefix: 'record',
    start: recordText(record),
  }));

  async function saveWith(options) {
    const opened = { ...record, ...binding.store.getState().start };
    if (await binding.submit((values) => editRecord(opened, values, options))) {
      binding.restart(recordText(findRecord(useRecords.getState(), id)));
    }
  }

  const saveAgain = () => saveWith({ evenIfDeleted: true });
  const onDeleted = () => ask(strings.record.confirmSaveDeleted, saveAgain, { safe: true });

  /** The record as the screen shows it, with what has been typed but not saved. */
  function asShown() {
    const { form } = binding.store.getState();
    return { ...record, ...mapFields(RECORD_FIELDS, (_, name) => form[name].trim()) };
  }

  return { ...state, binding, record, asShown, save: () => saveWith({ onDeleted }) };
}
