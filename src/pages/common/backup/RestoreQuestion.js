import { useEffect, useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ConfirmButtons } from '../../../components/sheets/ConfirmButtons';
import { useOpenSheetCount } from '../../../components/sheets/openSheets';
import { Sheet, SheetTitle } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { closeQuestion, confirmRestore, useBackup } from '../../../stores/backup';
import { TOUCH_SIZE, space } from '../../../utils/look/theme';
import { strings } from '../../../utils/words/strings';
import { RecipeDifferences } from './RecipeDifferences';

const words = strings.backup;

const SHEET_CLOSING_MS = 400;

const keep = () => confirmRestore({ replaceRecipes: false });
const replace = () => confirmRestore({ replaceRecipes: true });

/** Both answers look the same, as only the user knows which recipes are right. */
function RecipeChoice() {
  return (
    <ScrollView style={styles.choice} contentContainerStyle={styles.buttons}>
      <Button testID="restore-keep" label={words.keep} onPress={keep} />
      <Button testID="restore-replace" label={words.replace} onPress={replace} />
      <Button
        testID="confirm-no"
        variant="plain"
        label={words.confirm.no}
        onPress={closeQuestion}
      />
    </ScrollView>
  );
}

/** iOS shows no sheet beside one that is open or still closing. True for good once none is. */
function useOthersHaveClosed() {
  const noneIsOpen = useOpenSheetCount() === 0;
  const [haveClosed, setHaveClosed] = useState(noneIsOpen);
  useEffect(() => {
    const timer = noneIsOpen && setTimeout(() => setHaveClosed(true), SHEET_CLOSING_MS);
    return () => clearTimeout(timer);
  }, [noneIsOpen]);
  return haveClosed;
}

function QuestionSheet({ question }) {
  if (!useOthersHaveClosed()) return null;
  const { title, paragraphs, recipes } = question;
  return (
    <Sheet title={title} onClose={closeQuestion}>
      <FlatList
        tabIndex={0}
        style={styles.list}
        ListHeaderComponent={
          <>
            <SheetTitle>{title}</SheetTitle>
            <Text testID="restore-summary" variant="paragraph" style={styles.summary}>
              {paragraphs.join('\n')}
            </Text>
          </>
        }
        data={recipes}
        keyExtractor={({ own }) => own.id}
        renderItem={({ item }) => <RecipeDifferences {...item} />}
      />
      {recipes.length > 0 ? (
        <RecipeChoice />
      ) : (
        <ConfirmButtons question={question} safe onYes={keep} onNo={closeQuestion} />
      )}
    </Sheet>
  );
}

/** Asks before a checked backup is restored, over whichever page the user has gone to. */
export function RestoreQuestion() {
  const question = useBackup((state) => state.question);
  return question && <QuestionSheet question={question} />;
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.m, paddingBottom: space.s },
  list: { minHeight: 2 * TOUCH_SIZE },
  choice: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  buttons: { gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s },
});
