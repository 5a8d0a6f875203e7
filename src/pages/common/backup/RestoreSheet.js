import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { LiveText } from '../../../components/feedback/LiveText';
import { useFontScale } from '../../../components/screen/useFontScale';
import { ConfirmButtons } from '../../../components/sheets/ConfirmButtons';
import { Sheet, SheetTitle } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { closeQuestion, confirmRestore } from '../../../stores/backup';
import { choicesAmong, towardsBackup } from '../../../utils/backup/differences';
import { renamings } from '../../../utils/backup/restoredNames';
import { colors, space } from '../../../utils/look/theme';
import { describeAddedName } from '../../../utils/words/restoreQuestion';
import { strings } from '../../../utils/words/strings';
import { useRowPlaces } from '../list/useRowPlaces';
import { DifferenceCard } from './DifferenceCard';

const words = strings.backup;

const USUAL_CARD_HEIGHT = 300;
/** How many screenfuls of cards exist at once. */
const SCREENS = 7;

const keyOf = ({ collection, row, field }) => `${collection} ${field} ${row.id}`;

/** Says what a restore adds, and lists each difference with a choice that starts at this phone's. */
export function RestoreSheet({ question }) {
  const { title, summary, differences, materials } = question;
  const [picked, setPicked] = useState(() => differences.map(() => 'own'));
  const pick = useCallback(
    (index, version) => setPicked((all) => all.map((old, at) => (at === index ? version : old))),
    [],
  );
  const { Cell, getItemLayout, onHeaderLayout } = useRowPlaces(USUAL_CARD_HEIGHT * useFontScale());

  const choices = choicesAmong(differences, picked);
  const renamed = renamings(materials, choices);
  const addedNames = materials.added.flatMap(({ id }) => renamed.get(id) ?? []);
  const hasDifferences = differences.length > 0;

  const renderItem = ({ item, index }) => (
    <DifferenceCard
      difference={item}
      index={index}
      picked={picked[index]}
      freeName={item.field === 'name' && renamed.get(item.row.id)?.to}
      onPick={pick}
    />
  );

  const header = (
    <View onLayout={onHeaderLayout}>
      <SheetTitle>{title}</SheetTitle>
      <View style={styles.summary}>
        <Text testID="restore-summary" variant="paragraph">
          {[summary, ...addedNames.map(describeAddedName)].join('\n')}
        </Text>
        {hasDifferences && (
          <Button
            testID="restore-all"
            label={words.useAll}
            onPress={() => setPicked(differences.map(towardsBackup))}
          />
        )}
      </View>
    </View>
  );

  return (
    <Sheet title={title} onClose={closeQuestion}>
      <FlatList
        testID="restore-list"
        tabIndex={0}
        data={differences}
        keyExtractor={keyOf}
        renderItem={renderItem}
        CellRendererComponent={Cell}
        getItemLayout={getItemLayout}
        initialNumToRender={6}
        windowSize={SCREENS}
        ListHeaderComponent={header}
      />
      {hasDifferences && (
        <View style={styles.count}>
          <LiveText testID="restore-count" role="status" variant="label">
            {words.toChange(choices.length, differences.length)}
          </LiveText>
        </View>
      )}
      <ConfirmButtons
        question={question}
        safe
        onYes={() => confirmRestore(choices)}
        onNo={closeQuestion}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.s },
  count: {
    paddingHorizontal: space.m,
    paddingTop: space.s,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
});
