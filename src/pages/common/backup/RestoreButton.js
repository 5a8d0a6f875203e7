import { Button } from '../../../components/buttons/Button';
import { askToRestore, useBackup } from '../../../stores/backup';
import { strings } from '../../../utils/words/strings';
import { useProgressLabel } from '../page/useProgressLabel';

export function RestoreButton() {
  const busy = useBackup((state) => state.busy);
  const checkingLabel = useProgressLabel('openBackup');
  const storingLabel = useProgressLabel('restore');
  return (
    <Button
      testID="restore"
      icon="restore"
      label={checkingLabel ?? storingLabel ?? strings.backup.restore}
      disabled={busy}
      onPress={askToRestore}
    />
  );
}
