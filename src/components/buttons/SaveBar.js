import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { Text } from '../text/Text';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { useSinglePress } from './useSinglePress';

/**
 * A form's buttons, ending in Save. An `obstacle` disables it and says what it waits for.
 * A second tap does nothing while `onSave` is under way.
 */
export function SaveBar({ obstacle, disabled, onSave, testID, children }) {
  const [save] = useSinglePress(onSave);
  return (
    <View>
      {obstacle && (
        <Text testID="save-obstacle" variant="small" style={styles.obstacle}>
          {strings.obstacle.toSave(obstacle)}
        </Text>
      )}
      <ActionBar>
        {children}
        <Button
          testID={testID}
          variant="primary"
          label={strings.actions.save}
          disabled={Boolean(obstacle || disabled)}
          onPress={save}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  obstacle: { paddingHorizontal: space.m, paddingTop: space.s },
});
