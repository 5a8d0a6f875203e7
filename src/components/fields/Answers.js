import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { SplitLine } from '../text/SplitLine';
import { Radios } from './Radios';

/** Radios for a question's answers, one under another, each with its `label` and its `outcome`. */
export function Answers(props) {
  return (
    <Radios style={styles.group} {...props}>
      {({ label, outcome }, chosen) => (
        <View style={[styles.option, chosen && styles.chosen]}>
          <SplitLine
            variant="label"
            tone={chosen ? 'surface' : 'action'}
            start={label}
            end={outcome}
          />
        </View>
      )}
    </Radios>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  option: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  chosen: { backgroundColor: colors.action },
});
