import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../../components/screen/Header';
import { useKeyboardShown } from '../../../components/screen/useKeyboardShown';
import { CONTENT_WIDTH, LOW_SCREEN } from '../../../utils/look/theme';
import { PageToast } from './Toasts';

/** Header, content, toast and footer at a readable width. A page with `onBack` has no tab bar. */
export function Page({ title, onBack, action, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  // On a low screen the keyboard leaves room for a field and nothing else.
  const cramped = useWindowDimensions().height < LOW_SCREEN && keyboardShown;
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
