import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Text } from '../../../components/text/Text';
import { backUp, useBackup } from '../../../stores/backup';
import { space } from '../../../utils/look/theme';
import { strings } from '../../../utils/words/strings';
import { useProgressLabel } from '../page/useProgressLabel';
import { RestoreButton } from './RestoreButton';

const words = strings.backup;

/** Back up and Restore, under their heading. */
export function BackupButtons() {
  const busy = useBackup((state) => state.busy);
  const label = useProgressLabel('backUp') ?? words.backUp;
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong" style={styles.heading}>
        {words.title}
      </Text>
      <Text variant="paragraph">{words.advice}</Text>
      <View style={styles.buttons}>
        <Button testID="backup" icon="backup" label={label} disabled={busy} onPress={backUp} />
        <RestoreButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.s },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
