import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { newId } from '../../api/ids';
import { Button } from '../../components/Button';
import { ConfirmButtons } from '../../components/ConfirmButtons';
import { FormScroll } from '../../components/FormScroll';
import { LiveText } from '../../components/LiveText';
import { SaveBar } from '../../components/SaveBar';
import { Sheet, SheetTitle } from '../../components/Sheet';
import { currentMix } from '../../stores/calculator';
import { addRecord } from '../../stores/records';
import { isEdited, readFields } from '../../utils/readFields';
import { RECORD_TEXT_FIELDS } from '../../utils/record';
import { strings } from '../../utils/strings';
import { space } from '../../utils/theme';
import { RecordTextFields } from '../common/RecordTextFields';
import { SheetToast } from '../common/Toasts';
import { useCloseWarning } from '../common/useLeaveGuard';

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
