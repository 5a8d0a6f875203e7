import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { newId } from '../../api/ids';
import { decimalMark } from '../../api/locale';
import { Button } from '../../components/buttons/Button';
import { SaveBar } from '../../components/buttons/SaveBar';
import { LiveText } from '../../components/feedback/LiveText';
import { FormScroll } from '../../components/fields/FormScroll';
import { ConfirmButtons } from '../../components/sheets/ConfirmButtons';
import { Sheet, SheetTitle } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { currentMix, noteSaved, useCalculator } from '../../stores/calculator';
import { addRecord } from '../../stores/recordChanges';
import { RECORD_FIELDS } from '../../utils/fields/fields';
import { defaultsOf } from '../../utils/fields/kinds';
import { space } from '../../utils/look/theme';
import { leadingText } from '../../utils/mix/figures';
import { joinPhrases } from '../../utils/words/describe';
import { isolate } from '../../utils/words/isolate';
import { strings } from '../../utils/words/strings';
import { useCloseWarning } from '../common/form/useLeaveGuard';
import { useLocalForm } from '../common/form/useLocalForm';
import { SheetToast } from '../common/page/Toasts';
import { RecordTextFields } from '../common/record/RecordTextFields';
import { RecordOffers } from './RecordOffers';
import { useRecordsForOffers } from './useOffer';

const setUpForm = () => ({
  fields: RECORD_FIELDS,
  idPrefix: 'record',
  start: { ...defaultsOf(RECORD_FIELDS), ...useCalculator.getState().job },
});

export function SaveRecordSheet({ onClose }) {
  const [id] = useState(newId);
  const [mix] = useState(currentMix);
  const { binding, obstacle, edited, locked } = useLocalForm(setUpForm);
  const [asking, setAsking] = useState(false);
  const firstInput = useRef(null);
  useCloseWarning(edited);
  useRecordsForOffers(locked);

  async function save() {
    if (!(await binding.submit((values) => addRecord(id, values, mix)))) return;
    noteSaved();
    onClose();
  }

  function close() {
    // A save that is under way cannot be taken back.
    if (locked) return;
    if (edited) setAsking(true);
    else onClose();
  }

  const title = strings.calculator.saveAsRecord;
  const heading = (
    <View style={styles.heading}>
      <SheetTitle>{title}</SheetTitle>
      <Text testID="record-summary" variant="button" tone="muted" style={styles.summary}>
        {joinPhrases(
          isolate(mix.materialName),
          leadingText(mix.figures.grandTotal, mix.inputs.unit, decimalMark),
        )}
      </Text>
    </View>
  );
  // The question is asked in place, as iOS cannot close two stacked sheets at once.
  const footer = asking ? (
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
    <SaveBar testID="record-save" obstacle={obstacle} saving={locked} onSave={save}>
      <Button
        testID="record-cancel"
        variant="plain"
        label={strings.actions.cancel}
        disabled={locked}
        onPress={close}
      />
    </SaveBar>
  );

  return (
    <Sheet title={title} onClose={close} onShow={() => firstInput.current?.focus()} footer={footer}>
      <FormScroll before={heading}>
        <RecordTextFields binding={binding} firstInput={firstInput}>
          <RecordOffers inputs={mix.inputs} />
        </RecordTextFields>
      </FormScroll>
      <SheetToast />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  summary: { flexShrink: 1, paddingHorizontal: space.m, paddingVertical: space.xs },
  question: { paddingHorizontal: space.m, paddingTop: space.s },
});
