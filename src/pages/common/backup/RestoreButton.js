import { decimalMark } from '../../../api/locale';
import { Button } from '../../../components/buttons/Button';
import { useSinglePress } from '../../../components/buttons/useSinglePress';
import { useConfirm } from '../../../components/sheets/useConfirm';
import { chooseBackup, openBackup, restore } from '../../../stores/backup';
import { restoreQuestion } from '../../../utils/words/restoreQuestion';
import { strings } from '../../../utils/words/strings';
import { useProgressLabel } from '../page/useProgressLabel';

export function RestoreButton() {
  const [dialog, ask] = useConfirm();
  const [store, storing] = useSinglePress(restore);
  const [open, opening] = useSinglePress(async (file) => {
    const opened = await openBackup(file);
    if (!opened) return;
    const question = restoreQuestion(opened.plan, decimalMark);
    // With nothing to restore there is nothing to decline, and the one button only closes.
    ask(question, () => question.no && store(opened.backup), { safe: true });
  });
  const checkingLabel = useProgressLabel('openBackup');
  const storingLabel = useProgressLabel('restore');

  // Not locked while the chooser is open: a browser may never say that it was closed.
  async function choose() {
    const file = await chooseBackup();
    if (file) await open(file);
  }

  return (
    <>
      <Button
        testID="restore"
        icon="restore"
        label={checkingLabel ?? storingLabel ?? strings.backup.restore}
        disabled={opening || storing}
        onPress={choose}
      />
      {dialog}
    </>
  );
}
