import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { newId } from '../../api/ids';
import { Button } from '../../components/buttons/Button';
import { SaveBar } from '../../components/buttons/SaveBar';
import { LiveText } from '../../components/feedback/LiveText';
import { FormScroll } from '../../components/fields/FormScroll';
import { ConfirmButtons } from '../../components/sheets/ConfirmButtons';
import { Sheet, SheetTitle } from '../../components/sheets/Sheet';
import { currentMix } from '../../stores/calculator';
import { addRecord } from '../../stores/records';
import { isEdited, readFields } from '../../utils/fields/readFields';
import { space } from '../../utils/look/theme';
import { RECORD_TEXT_FIELDS } from '../../utils/records/record';
import { strings } from '../../utils/words/strings';
import { useCloseWarning } from '../common/form/useLeaveGuard';
import { SheetToast } from '../common/page/Toasts';
import { RecordTextFields } from '../common/record/RecordTextFields';

const BLANK = { projectName: null, colorCode: null, notes: null };

export function SaveRecordSheet({ onClose }) {
  const [id] = useState(newId);
  const [mix] = useState(currentMix);
  const [form, setForm] = useState(BLANK);
  const [asking, setAsking] = useState(false);
  const firstInput = useRef(null);
  const { values, obstacle } = readFields(form, RECORD_TEXT_FIELDS);
  const edited = isEdited(form, BLANK);
  useCloseWarning(edited);

  async function save() {
    if (await addRecord(id, values, mix)) onClose();
  }

  const close = () => (edited ? setAsking(true) : onClose());
  const title = strings.calculator.saveAsRecord;

  return (
    <Sheet title={title} onClose={close} onShow={() => firstInput.current?.focus()}>
      <FormScroll before={<SheetTitle>{title}</SheetTitle>}>
        <RecordTextFields form={form} setForm={setForm} firstInput={firstInput} />
      </FormScroll>
      <SheetToast />
      {/* The question is asked in place, as iOS cannot close two stacked sheets at once. */}
      {asking ? (
        <>
          <LiveText variant="strong" style={styles.question}>
            {strings.confirmDiscard.title}
          </LiveText>
          <ConfirmButtons
            question={strings.confirmDiscard}
            onYes={onClose}
            onNo={() => setAsking(false)}
          />
        </>
      ) : (
        <SaveBar testID="record-save" obstacle={obstacle} onSave={save}>
          <Button testID="record-cancel" label={strings.actions.cancel} onPress={close} />
        </SaveBar>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.m, paddingTop: space.s },
});
