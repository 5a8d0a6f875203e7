import { ActionBar } from '../buttons/ActionBar';
import { Button } from '../buttons/Button';

export function ConfirmButtons({ question, safe, onYes, onNo, onKeep }) {
  return (
    <ActionBar>
      {question.no && <Button testID="confirm-no" label={question.no} onPress={onNo} />}
      {question.keep && <Button testID="confirm-keep" label={question.keep} onPress={onKeep} />}
      <Button
        testID="confirm-yes"
        label={question.yes}
        variant={safe ? 'primary' : 'danger'}
        onPress={onYes}
      />
    </ActionBar>
  );
}
