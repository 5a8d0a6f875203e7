import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { textWidth } from '../../utils/look/textWidth';
import { LINE, TOUCH_SIZE, space } from '../../utils/look/theme';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../text/Icon';
import { Sized, cardText } from './cardText';

/** What the result waits for. Its target reaches down over the dashes of the first row. */
function Status({ text, shape, height, onPress }) {
  const size = Math.min(shape.status, (shape.width - height) / textWidth(text));
  return (
    <Tappable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.status,
        { marginBottom: height - TOUCH_SIZE },
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.line, { height }]}>
        <Sized testID="result-status" size={size} style={cardText.action}>
          {text}
        </Sized>
        <Icon name="open" tone="action" size={height} />
      </View>
    </Tappable>
  );
}

/** The line over the amounts: their heading and the side column's, or else the `status`. */
export const Headings = memo(function Headings(props) {
  const { status, onStatusPress, amounts, side, running, sideWidth, shape } = props;
  const height = Math.round(LINE * shape.status);
  if (status) return <Status text={status} shape={shape} height={height} onPress={onStatusPress} />;
  return (
    <View style={[styles.line, { height }]}>
      <Sized
        testID="result-status"
        size={shape.note}
        style={[cardText.heading, { marginRight: shape.unitWidth }]}
      >
        {amounts}
      </Sized>
      {sideWidth > 0 && (
        <Sized
          testID="result-side-heading"
          size={shape.note}
          style={[running ? cardText.running : cardText.heading, styles.side, { width: sideWidth }]}
        >
          {side}
        </Sized>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: space.m,
  },
  side: { textAlign: 'right' },
  status: { zIndex: 1, height: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
