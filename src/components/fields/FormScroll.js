import { createContext, useContext, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';

const FocusContext = createContext(null);

/** `{ follow(view), release(view) }` of the enclosing FormScroll. */
export const useFieldFocus = () => useContext(FocusContext);

/** A scrolling form that keeps the field being typed in, with its message, in view. */
export function FormScroll({ before, after, children }) {
  const scroll = useRef(null);
  const content = useRef(null);
  const view = useRef({ offset: 0, height: 0, field: null, dragged: false });

  const focus = useMemo(() => {
    function reveal() {
      // Once the user has scrolled away from the field, the form stays where it was put.
      if (view.current.dragged) return;
      view.current.field?.measureLayout(content.current, (x, top, width, fieldHeight) => {
        const { offset, height } = view.current;
        const y = Math.min(top, Math.max(offset, top + fieldHeight + space.xs - height));
        if (height > 0 && y !== offset) scroll.current?.scrollTo({ y, animated: false });
      });
    }
    return {
      reveal,
      follow(field) {
        Object.assign(view.current, { field, dragged: false });
        reveal();
      },
      release(field) {
        if (view.current.field === field) view.current.field = null;
      },
    };
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        view.current.offset = nativeEvent.contentOffset.y;
      }}
      onScrollBeginDrag={() => {
        view.current.dragged = true;
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        focus.reveal();
      }}
      onContentSizeChange={focus.reveal}
    >
      <View ref={content} collapsable={false}>
        {before}
        <View style={styles.fields}>
          <FocusContext value={focus}>{children}</FocusContext>
        </View>
        {after}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.s, paddingHorizontal: space.m, paddingVertical: space.xs },
});
