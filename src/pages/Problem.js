import { ScrollView, StyleSheet } from 'react-native';
import { StateMessage } from '../components/feedback/StateMessage';
import { CONTENT_WIDTH } from '../utils/look/theme';

/** A whole screen for something that stops the app, with the way out as its child. */
export function Problem({ title, hint, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateMessage icon="error" title={title} hint={hint} heading>
        {children}
      </StateMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
});
