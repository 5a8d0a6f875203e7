import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { textWidth } from '../../utils/look/textWidth';
import { LINE, TOUCH_SIZE, space } from '../../utils/look/theme';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../text/Icon';
import { CardText } from './CardText';

/** The line over the amounts: their heading and the side column's, or what the result waits for. */
export const Headings = memo(function Headings(props) {
  const { status, onStatusPress, amounts, side, sideWidth, shape, compact } = props;
  const statusSize = compact ? shape.note : shape.unit;
  const height = Math.round(LINE * statusSize);

  if (status) {
    // Its target reaches down over the dash of the first row.
    const target = [styles.line, styles.status, { marginBottom: height - TOUCH_SIZE }];
    const size = Math.min(statusSize, (shape.width - height) / textWidth(status));
    return (
      <Tappable onPress={onStatusPress} style={target}>
        <CardText testID="result-status" look="action" size={size}>
          {status}
        </CardText>
        <Icon name="below" tone="action" size={height} />
      </Tappable>
    );
  }
  return (
    <View style={[styles.line, { height }]}>
      <CardText
        testID="result-status"
        look="side"
        size={shape.note}
        style={{ marginRight: shape.unitWidth }}
      >
        {amounts}
      </CardText>
      {sideWidth > 0 && (
        <CardText
          testID="result-side-heading"
          look="side"
          size={shape.note}
          style={{ width: sideWidth }}
        >
          {side}
        </CardText>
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
  status: { zIndex: 1, height: TOUCH_SIZE, alignItems: 'flex-start', gap: 2 },
});
