import { ActionBar } from '../buttons/ActionBar';
import { Button } from '../buttons/Button';

export function ConfirmButtons({ question, safe, onYes, onNo }) {
  return (
    <ActionBar>
      {question.no && <Button testID="confirm-no" label={question.no} onPress={onNo} />}
      <Button
        testID="confirm-yes"
        label={question.yes}
        variant={safe ? 'primary' : 'danger'}
        onPress={onYes}
      />
    </ActionBar>
  );
}
