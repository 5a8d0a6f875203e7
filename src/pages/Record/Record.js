import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { SaveBar } from '../../components/buttons/SaveBar';
import { FormScroll } from '../../components/fields/FormScroll';
import { useConfirm } from '../../components/sheets/useConfirm';
import { Text } from '../../components/text/Text';
import { recalculate } from '../../stores/calculator';
import { deleteRecords } from '../../stores/recordChanges';
import { shareMix } from '../../stores/sharing';
import { describeMoment } from '../../utils/words/describe';
import { isolate } from '../../utils/words/isolate';
import { strings } from '../../utils/words/strings';
import { useLeaveGuard } from '../common/form/useLeaveGuard';
import { Page } from '../common/page/Page';
import { RecordTextFields } from '../common/record/RecordTextFields';
import { RecordCard } from './RecordCard';
import { useRecordForm } from './useRecordForm';

const words = strings.record;

/** The record whose `id` is in the route. */
export function Record({ navigation, route }) {
  const [dialog, ask] = useConfirm();
  const { record, binding, obstacle, edited, locked, save, asShown } = useRecordForm(
    route.params.id,
    ask,
  );
  const leave = useLeaveGuard(edited, ask, locked);

  const remove = () =>
    ask(words.confirmDelete(isolate(record.projectName)), async () => {
      if (await deleteRecords([record.id])) leave(navigation.goBack);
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
            onPress={() => shareMix(asShown())}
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
