import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../../components/screen/Header';
import { useCramped, useKeyboardShown } from '../../../components/screen/useKeyboardShown';
import { useMargins } from '../../../components/screen/useMargins';
import { TOUCH_SIZE, space } from '../../../utils/look/theme';
import { PageToast } from './Toasts';

/** Header, content, toast and footer at a readable width. A page with `onBack` has no tab bar. */
export function Page({ title, onBack, action, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const { sides } = useMargins();
  const keyboardShown = useKeyboardShown();
  const cramped = useCramped();
  return (
    <>
      <Header title={!cramped && title} onBack={onBack} action={action} />
      <View style={[styles.page, sides, onBack && !keyboardShown && { paddingBottom: bottom }]}>
        <View style={[styles.content, !cramped && styles.underHeader]}>{children}</View>
        <PageToast />
        {footer && (
          <ScrollView
            style={[styles.footer, cramped && styles.hidden]}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
          >
            {footer}
          </ScrollView>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // Where large text wraps the buttons on a low screen, they scroll before the content is crushed.
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 2.5 * TOUCH_SIZE },
  underHeader: { paddingTop: space.xs },
  footer: { flexGrow: 0, flexShrink: 1000, minHeight: TOUCH_SIZE + space.s },
  hidden: { display: 'none' },
});
