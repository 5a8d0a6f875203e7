import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/look/theme';
import { createKeeper } from './keeper';

const KeeperContext = createContext(null);

/** The enclosing FormScroll's keeper. */
export const useKeeper = () => useContext(KeeperContext);

/** While `active`, keeps a message in view. A `question` goes before the focused field. */
export function useKeptInView(ref, active, question) {
  const keeper = useKeeper();
  useLayoutEffect(
    () => (active ? keeper.showMessage(ref.current, question) : undefined),
    [keeper, ref, active, question],
  );
}

/**
 * A scrolling form that keeps the field being typed in, with its message, in view. It goes
 * back to its top when its `subject` changes.
 */
export function FormScroll({ subject, before, after, children }) {
  const [continues, setContinues] = useState(false);
  const [keeper] = useState(() => createKeeper(setContinues));
  useLayoutEffect(() => keeper.toTop(), [keeper, subject]);

  return (
    <View style={styles.frame}>
      <ScrollView
        {...keeper.scrollProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View {...keeper.contentProps} collapsable={false}>
          {before}
          <View style={styles.fields}>
            <KeeperContext value={keeper}>{children}</KeeperContext>
          </View>
          {after}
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
