import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ConfirmButtons } from '../../../components/sheets/ConfirmButtons';
import { useOpenSheetCount } from '../../../components/sheets/openSheets';
import { Sheet, SheetTitle } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { closeQuestion, confirmRestore, useBackup } from '../../../stores/backup';
import { space } from '../../../utils/look/theme';
import { strings } from '../../../utils/words/strings';
import { RecipeDifferences } from './RecipeDifferences';

const words = strings.backup;

const SHEET_CLOSING_MS = 400;

const keep = () => confirmRestore({ replaceRecipes: false });
const replace = () => confirmRestore({ replaceRecipes: true });

/** The two answers follow the recipes, so that the user scrolls past each. Neither is a default. */
function RecipeChoice() {
  return (
    <View style={styles.choice}>
      <Button testID="restore-keep" label={words.keep} onPress={keep} />
      <Button testID="restore-replace" label={words.replace} onPress={replace} />
    </View>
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
        ListFooterComponent={recipes.length > 0 ? RecipeChoice : null}
      />
      {recipes.length > 0 ? (
        <Button testID="confirm-no" variant="plain" label={question.no} onPress={closeQuestion} />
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
  choice: { gap: space.s, paddingHorizontal: space.m, paddingVertical: space.xs },
});
