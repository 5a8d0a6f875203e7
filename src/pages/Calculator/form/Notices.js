import { useRef } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { decimalMark } from '../../../api/locale';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { useKeptInView } from '../../../components/fields/FormScroll';
import { Question } from '../../../components/fields/Question';
import {
  dismissNotice,
  keepChanges,
  returnToOwnCustom,
  takeBack,
  useCalculator,
} from '../../../stores/calculator';
import { useMaterials } from '../../../stores/materials';
import { openData } from '../../../stores/startup';
import { CUSTOM } from '../../../utils/forms/recipeForm';
import { describeMeasure } from '../../../utils/words/describe';
import { describeParameters } from '../../../utils/words/describeParameters';
import { isolate } from '../../../utils/words/isolate';
import { strings } from '../../../utils/words/strings';
import { DamageNotice } from '../../common/backup/DamageNotice';
import { RetryButton } from '../../common/page/RetryButton';

const words = strings.calculator;

const selectOldChanges = ({ recipe, toConfirm }) =>
  describeParameters(toConfirm, recipe, decimalMark);

function KeepQuestion() {
  const changes = useCalculator(useShallow(selectOldChanges));
  return (
    <Question testID="away-question" anchor="stale" text={words.away.question(changes)}>
      <ButtonRow>
        <Button testID="away-keep" label={words.away.keep(changes)} onPress={keepChanges} />
        <Button
          testID="away-drop"
          label={words.away.drop}
          onPress={() => takeBack(useCalculator.getState().toConfirm)}
        />
      </ButtonRow>
    </Question>
  );
}

/** The notice's text, or null if it no longer holds, as when a deleted material is restored. */
function describeNotice({ reason, id, name, ended }, byId) {
  const material = byId.get(id);
  const isAboutMissing = reason === 'deleted' || reason === 'unreadable';
  if (isAboutMissing === Boolean(material)) return null;
  return words.notices[reason](isolate(name), material && describeMeasure(material.unit), ended);
}

function CalculationNotice({ text, borrowed }) {
  const view = useRef(null);
  useKeptInView(view, true);
  return (
    <View ref={view} collapsable={false} testID="calculator-notice">
      <Notice text={text}>
        {borrowed ? (
          <Button
            testID="own-custom"
            variant="link"
            label={words.ownCustom}
            onPress={returnToOwnCustom}
          />
        ) : (
          <IconButton icon="close" label={strings.actions.dismiss} onPress={dismissNotice} />
        )}
      </Notice>
    </View>
  );
}

/** What the user has to know or answer before trusting the calculation. */
export function Notices() {
  const { status, byId } = useMaterials();
  const reason = useCalculator(({ notice }) => notice && describeNotice(notice, byId));
  const borrowed = useCalculator(
    ({ material, ownCustom }) => material === CUSTOM && ownCustom !== null,
  );
  const notice = borrowed ? words.ownKept(reason) : reason;
  const asksToKeep = useCalculator(({ toConfirm }) => toConfirm.length > 0);
  return (
    <>
      {status === 'failed' && (
        <Notice text={words.materialsFailed}>
          <RetryButton variant="plain" onRetry={openData} />
        </Notice>
      )}
      <DamageNotice name="materials" />
      {notice && <CalculationNotice key={notice} text={notice} borrowed={borrowed} />}
      {asksToKeep && <KeepQuestion />}
    </>
  );
}
