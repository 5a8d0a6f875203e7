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
import { isEdited, readFields } from '../../utils/fields/readFields';
import { RECORD_TEXT_FIELDS, recordText } from '../../utils/records/record';
import { describeMoment } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';
import { useLeaveGuard } from '../common/form/useLeaveGuard';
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

  // Only what was typed here: the other fields follow the stored record.
  const [typed, setTyped] = useState({});
  const form = { ...recordText(record), ...typed };
  const { values, obstacle } = readFields(form, RECORD_TEXT_FIELDS);
  const edited = Boolean(obstacle) || isEdited(values, record);
  const [dialog, ask] = useConfirm();
  const leave = useLeaveGuard(edited, ask);

  const save = () => editRecord(record, values);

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
        <IconButton testID="record-delete" icon="delete" label={words.delete} onPress={remove} />
      }
      footer={
        <SaveBar testID="record-save" obstacle={obstacle} disabled={!edited} onSave={save}>
          <Button
            testID="record-share"
            icon="share"
            label={strings.actions.share}
            onPress={() => shareMix(record)}
          />
          <Button
            testID="record-recalculate"
            label={words.recalculate}
            onPress={
              edited ? () => ask(strings.confirmDiscard, openInCalculator) : openInCalculator
            }
          />
        </SaveBar>
      }
    >
      <FormScroll before={<RecordCard record={record} />}>
        <RecordTextFields form={form} setForm={setTyped} />
        {record.updatedAt !== record.createdAt && (
          <Text variant="small">{words.edited(describeMoment(record.updatedAt))}</Text>
        )}
      </FormScroll>
      {dialog}
    </Page>
  );
}
