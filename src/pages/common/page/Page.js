import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../../components/screen/Header';
import { useCramped, useKeyboardShown } from '../../../components/screen/useKeyboardShown';
import { CONTENT_WIDTH, TOUCH_SIZE, space } from '../../../utils/look/theme';
import { PageToast } from './Toasts';

/** Header, content, toast and footer at a readable width. A page with `onBack` has no tab bar. */
export function Page({ title, onBack, action, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const cramped = useCramped();
  return (
    <View style={[styles.page, onBack && !keyboardShown && { paddingBottom: bottom }]}>
      {!cramped && <Header title={title} onBack={onBack} action={action} />}
      <View style={styles.content}>{children}</View>
      <PageToast />
      {!cramped && footer && (
        <ScrollView
          style={styles.footer}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          {footer}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  // Where large text wraps the buttons on a low screen, they scroll before the content is crushed.
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 2.5 * TOUCH_SIZE },
  footer: { flexGrow: 0, flexShrink: 1000, minHeight: TOUCH_SIZE + space.s },
});
