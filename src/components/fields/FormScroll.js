import { createContext, useContext, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/look/theme';
import { useKeyboardRisen } from '../screen/useKeyboardShown';
import { createAutoScroll } from './autoScroll';

const AutoScrollContext = createContext(null);

export const useAutoScroll = () => useContext(AutoScrollContext);

/** Keeps a message in view while `active` is truthy, and shows it afresh when that changes. */
export function useKeptInView(ref, active) {
  const autoScroll = useAutoScroll();
  useLayoutEffect(
    () => (active ? autoScroll.showMessage(ref.current) : undefined),
    [autoScroll, ref, active],
  );
}

/** Names a view for the form's `reveal`. A field and its question may share an `anchor`. */
export function useAnchor(ref, anchor) {
  const autoScroll = useAutoScroll();
  useLayoutEffect(
    () => (anchor ? autoScroll.addAnchor(ref.current, anchor) : undefined),
    [autoScroll, ref, anchor],
  );
}

/**
 * A scrolling form that keeps the field being typed in, with its message, in view. It goes back to
 * its top when its `subject` changes. Its `ref` has `reveal(anchor)`.
 */
export function FormScroll({ ref, subject, before, children }) {
  const [continues, setContinues] = useState(false);
  const [minHeight, setMinHeight] = useState(0);
  const [autoScroll] = useState(() =>
    createAutoScroll({ onContinues: setContinues, onLeastHeight: setMinHeight }),
  );
  useImperativeHandle(ref, () => ({ reveal: autoScroll.reveal }), [autoScroll]);
  useLayoutEffect(() => autoScroll.toTop(), [autoScroll, subject]);
  useKeyboardRisen(autoScroll.keepInView);

  return (
    <View style={styles.frame}>
      <ScrollView
        {...autoScroll.scrollProps}
        contentContainerStyle={{ minHeight }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View {...autoScroll.contentProps} collapsable={false}>
          {before}
          <View style={styles.fields}>
            <AutoScrollContext value={autoScroll}>{children}</AutoScrollContext>
          </View>
        </View>
      </ScrollView>
      {continues && <View testID="form-continues" style={styles.edge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  fields: { gap: space.m, paddingHorizontal: space.m, paddingVertical: space.xs },
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    pointerEvents: 'none',
    backgroundColor: colors.outline,
    boxShadow: `0 0 10px 3px ${colors.shadow}`,
  },
});
