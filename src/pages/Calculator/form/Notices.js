import { useRef } from 'react';
import { View } from 'react-native';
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
  restoreShares,
  returnToOwnCustom,
  useCalculator,
} from '../../../stores/calculator';
import { useMaterials } from '../../../stores/materials';
import { openData } from '../../../stores/startup';
import { CUSTOM } from '../../../utils/forms/recipeForm';
import { recipePhrases } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { RetryButton } from '../../common/page/RetryButton';

const words = strings.calculator;

const selectKeepLabel = ({ input, changed }) =>
  words.away.keep(
    recipePhrases(input, decimalMark, changed)
      .filter((phrase) => phrase.changed)
      .map(({ text }) => text),
  );

function KeepQuestion() {
  return (
    <Question testID="away-question" text={words.away.question}>
      <ButtonRow>
        <Button testID="away-keep" label={useCalculator(selectKeepLabel)} onPress={keepChanges} />
        <Button testID="away-drop" label={words.away.drop} onPress={() => restoreShares()} />
      </ButtonRow>
    </Question>
  );
}

function CalculationNotice({ text }) {
  const view = useRef(null);
  const borrowed = useCalculator(
    ({ material, ownCustom }) => material === CUSTOM && ownCustom !== null,
  );
  useKeptInView(view, true, false);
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
  const { status, unreadable } = useMaterials();
  const notice = useCalculator((state) => state.notice);
  const asksToKeep = useCalculator((state) => state.asksToKeep);
  return (
    <>
      {status === 'failed' && (
        <Notice text={words.materialsFailed}>
          <RetryButton variant="plain" onRetry={openData} />
        </Notice>
      )}
      {unreadable > 0 && <Notice text={strings.materials.unreadable(unreadable)} />}
      {notice && <CalculationNotice key={notice} text={notice} />}
      {asksToKeep && <KeepQuestion />}
    </>
  );
}
