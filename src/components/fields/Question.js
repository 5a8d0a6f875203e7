import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/look/theme';
import { LiveText } from '../feedback/LiveText';
import { Text } from '../text/Text';
import { useAnchor, useKeptInView } from './FormScroll';

/**
 * A question in a form, with its answers as children. While it is `open` it stands out and is
 * spoken; if it also `blocks` a result, it comes into view. It never takes the focus.
 */
export function Question({ text, open = true, blocks = open, anchor, id, testID, children }) {
  const view = useRef(null);
  const Words = open ? LiveText : Text;
  useAnchor(view, anchor);
  useKeptInView(view, blocks, true);
  return (
    <View ref={view} collapsable={false} style={[styles.box, open && styles.open]}>
      <Words id={id} testID={testID} variant="button">
        {text}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 6,
    padding: space.s,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.action },
});
