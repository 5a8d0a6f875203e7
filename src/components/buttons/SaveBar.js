import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { Tappable } from './Tappable';

function Obstacle({ text, onPress }) {
  const line = (props) => (
    <Text testID="save-obstacle" {...props}>
      {strings.obstacle.toSave(text)}
    </Text>
  );
  if (!onPress) return line({ variant: 'small', style: styles.obstacle });
  return (
    <Tappable onPress={onPress} style={styles.link}>
      {line({ variant: 'label', tone: 'action', style: styles.linkText })}
      <Icon name="next" tone="action" size={20} />
    </Tappable>
  );
}

/**
 * A form's buttons, ending in Save. An `obstacle` disables it and says what it waits for.
 * While `saving` it says so, and takes no tap.
 */
export function SaveBar({ obstacle, onObstaclePress, disabled, saving, onSave, testID, children }) {
  return (
    <View>
      {obstacle && <Obstacle text={obstacle} onPress={onObstaclePress} />}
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
  link: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -space.s,
    paddingHorizontal: space.m,
  },
  linkText: { flexShrink: 1 },
});
