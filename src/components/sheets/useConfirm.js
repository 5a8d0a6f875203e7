import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../utils/look/theme';
import { Text } from '../text/Text';
import { ConfirmButtons } from './ConfirmButtons';
import { Sheet, SheetTitle } from './Sheet';

/**
 * Returns `[dialog, ask]`. Render `dialog`; `ask({ title, body, yes, no }, onYes, { safe })` opens
 * it. Unless `safe`, its yes button is red. A question with `keep` has a third button, for the
 * option `onKeep`. It is not `Alert`, which does nothing in a browser.
 */
export function useConfirm() {
  const [asked, setAsked] = useState(null);
  const ask = useCallback(
    (question, onYes, options) => setAsked({ question, onYes, ...options }),
    [],
  );
  const close = () => setAsked(null);

  const answerWith = (action) => () => {
    close();
    action();
  };

  const dialog = asked && (
    <Sheet title={asked.question.title} onClose={close}>
      <ScrollView tabIndex={0}>
        <SheetTitle>{asked.question.title}</SheetTitle>
        <Text variant="paragraph" style={styles.body}>
          {asked.question.body}
        </Text>
      </ScrollView>
      <ConfirmButtons
        question={asked.question}
        safe={asked.safe}
        onYes={answerWith(asked.onYes)}
        onKeep={answerWith(asked.onKeep)}
        onNo={close}
      />
    </Sheet>
  );
  return [dialog, ask];
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.m, paddingBottom: space.s },
});
