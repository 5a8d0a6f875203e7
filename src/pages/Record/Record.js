import { useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { SaveBar } from '../../components/buttons/SaveBar';
import { FormScroll } from '../../components/fields/FormScroll';
import { useConfirm } from '../../components/sheets/useConfirm';
import { Text } from '../../components/text/Text';
import { recalculate } from '../../stores/calculator';
import { deleteRecord, editRecord, useRecords } from '../../stores/records';
import { shareMix } from '../../stores/sharing';
import { RECORD_FIELDS } from '../../utils/fields/fields';
import { recordText } from '../../utils/records/record';
import { describeMoment } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';
import { useLeaveGuard } from '../common/form/useLeaveGuard';
import { useLocalForm } from '../common/form/useLocalForm';
import { Page } from '../common/page/Page';
import { RecordTextFields } from '../common/record/RecordTextFields';
import { RecordCard } from './RecordCard';

const words = strings.record;

/** The record whose `id` is in the route. */
export function Record({ navigation, route }) {
  const stored = useRecords(({ rows }) => rows.find(({ id }) => id === route.params.id));
  // A deleted record stays on show while the page slides away.
  const [opened] = useState(stored);
  const record = stored ?? opened;

  const { binding, obstacle, edited, locked } = useLocalForm(() => ({
    fields: RECORD_FIELDS,
    idPrefix: 'record',
    start: recordText(record),
  }));
  const [dialog, ask] = useConfirm();
  const leave = useLeaveGuard(edited, ask, locked);

  async function save() {
    const shown = { ...record, ...binding.store.getState().start };
    if (await binding.submit((values) => editRecord(shown, values))) {
      binding.restart(recordText(useRecords.getState().rows.find(({ id }) => id === record.id)));
    }
  }

  const remove = () =>
    ask(words.confirmDelete(record.projectName), async () => {
      if (await deleteRecord(record.id)) leave(navigation.goBack);
    });

  const openInCalculator = () =>
    leave(() => {
      recalculate(record);
      navigation.popTo('Tabs', { screen: 'Calculator' });
    });

  return (
    <Page
      title={words.title}
      onBack={navigation.goBack}
      action={
        <IconButton
          testID="record-delete"
          icon="delete"
          label={words.delete}
          disabled={locked}
          onPress={remove}
        />
      }
      footer={
        <SaveBar
          testID="record-save"
          obstacle={obstacle}
          disabled={!edited}
          saving={locked}
          onSave={save}
        >
          <Button
            testID="record-share"
            icon="share"
            label={strings.actions.share}
            onPress={() => shareMix(record)}
          />
          <Button
            testID="record-recalculate"
            label={words.recalculate}
            disabled={locked}
            onPress={
              edited ? () => ask(strings.confirmDiscard, openInCalculator) : openInCalculator
            }
          />
        </SaveBar>
      }
    >
      <FormScroll before={<RecordCard record={record} />}>
        <RecordTextFields binding={binding} />
        {record.updatedAt !== record.createdAt && (
          <Text variant="small">{words.edited(describeMoment(record.updatedAt))}</Text>
        )}
      </FormScroll>
      {dialog}
    </Page>
  );
}
