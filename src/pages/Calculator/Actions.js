import { memo } from 'react';
import { ActionBar } from '../../components/buttons/ActionBar';
import { Button } from '../../components/buttons/Button';
import { currentMix, resetCalculator, useCalculator } from '../../stores/calculator';
import { shareMix } from '../../stores/sharing';
import { strings } from '../../utils/words/strings';

const selectInvalid = ({ figures }) => !figures;

export const Actions = memo(function Actions({ onSave }) {
  const invalid = useCalculator(selectInvalid);

  return (
    <ActionBar>
      <Button
        testID="reset"
        variant="plain"
        label={strings.calculator.reset}
        onPress={resetCalculator}
      />
      <Button
        testID="share"
        icon="share"
        label={strings.actions.share}
        disabled={invalid}
        onPress={() => shareMix(currentMix())}
      />
      <Button
        testID="save-record"
        variant="primary"
        label={strings.calculator.saveAsRecord}
        disabled={invalid}
        onPress={onSave}
      />
    </ActionBar>
  );
});
