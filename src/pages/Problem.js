import { ScrollView, StyleSheet } from 'react-native';
import { StateMessage } from '../components/feedback/StateMessage';
import { Header } from '../components/screen/Header';
import { useMargins } from '../components/screen/useMargins';
import { strings } from '../utils/words/strings';

/** A whole screen for something that stops the app, with the way out as its child. */
export function Problem({ title, hint, children }) {
  const { sides } = useMargins();
  return (
    <>
      <Header title={strings.appName} />
      <ScrollView contentContainerStyle={[styles.content, sides]}>
        <StateMessage icon="error" title={title} hint={hint} heading>
          {children}
        </StateMessage>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
