import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/look/theme';
import { LiveText } from '../feedback/LiveText';
import { useAnchor, useAutoScroll, useKeptInView } from './FormScroll';

/**
 * A question in a form, with its answers as children. It stands out and is spoken, and while it
 * `blocks` a result it comes into view, as far as the focused field leaves room. It takes no focus.
 */
export function Question({ text, blocks = true, anchor, id, testID, children }) {
  const view = useRef(null);
  const autoScroll = useAutoScroll();
  useLayoutEffect(() => autoScroll.addQuestion(view.current), [autoScroll]);
  useAnchor(view, anchor);
  // A new text is a new question, to be read before its answers.
  useKeptInView(view, blocks && text);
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
