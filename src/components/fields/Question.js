import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/look/theme';
import { LiveText } from '../feedback/LiveText';
import { useAnchor, useKeptInView } from './FormScroll';

/**
 * A question in a form, with its answers as children. It stands out and is spoken, and while it
 * `blocks` a result it comes into view. It never takes the focus.
 */
export function Question({ text, blocks = true, anchor, id, testID, children }) {
  const view = useRef(null);
  useAnchor(view, anchor);
  useKeptInView(view, blocks, true);
  return (
    <View ref={view} collapsable={false} style={styles.box}>
      <LiveText id={id} testID={testID} variant="button">
        {text}
      </LiveText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 6,
    padding: space.s,
    borderWidth: 2,
    borderColor: colors.action,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
