import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { useFontScale } from '../screen/useFontScale';
import { Text } from './Text';

/** With less room than this for the start, the end drops to a line of its own. */
const START_WIDTH = 130;

/** A text at either end of a line. `endProps` go to the second. */
export function SplitLine({ variant, tone, start, end, endProps }) {
  const flexBasis = START_WIDTH * useFontScale();
  return (
    <View style={styles.line}>
      <Text variant={variant} tone={tone} style={[styles.start, { flexBasis }]}>
        {start}
      </Text>
      <Text variant={variant} tone={tone} style={styles.end} {...endProps}>
        {end}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  start: { flexGrow: 1, flexShrink: 1 },
  end: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
