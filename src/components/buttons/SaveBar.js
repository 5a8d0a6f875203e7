import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { Text } from '../text/Text';
import { ActionBar } from './ActionBar';
import { Button } from './Button';

/**
 * A form's buttons, ending in Save. An `obstacle` disables it and says what it waits for.
 * While `saving` it says so, and takes no tap.
 */
export function SaveBar({ obstacle, disabled, saving, onSave, testID, children }) {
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
          label={saving ? strings.actions.saving : strings.actions.save}
          disabled={Boolean(obstacle || disabled || saving)}
          onPress={onSave}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  obstacle: { paddingHorizontal: space.m, paddingTop: space.s },
});
