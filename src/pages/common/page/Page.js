import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../../components/screen/Header';
import { useCramped, useKeyboardShown } from '../../../components/screen/useKeyboardShown';
import { CONTENT_WIDTH } from '../../../utils/look/theme';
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
      {!cramped && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  content: { flex: 1 },
});
