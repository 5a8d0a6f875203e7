import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../../api/locale';
import { cardStyles } from '../../../components/screen/cardStyles';
import { Text } from '../../../components/text/Text';
import { space } from '../../../utils/look/theme';
import { describeDifferences } from '../../../utils/words/describeSettings';
import { strings } from '../../../utils/words/strings';

const words = strings.backup;

/** One material, with each setting in which this phone's `own` differs beside the `backup`'s. */
export function RecipeDifferences({ own, backup }) {
  return (
    <View testID="restore-recipe" style={[cardStyles.card, styles.card]}>
      <Text variant="strong">{own.name}</Text>
      {describeDifferences(own, backup, decimalMark).map(({ label, texts }) => (
        <View key={label} style={styles.sides}>
          {[words.onThisPhone(label), words.inTheBackup].map((heading, side) => (
            <View key={heading} accessible style={styles.side}>
              <Text variant="small">{heading}</Text>
              <Text variant="strong">{texts[side]}</Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, marginHorizontal: space.m, marginBottom: space.s, padding: space.m },
  sides: { flexDirection: 'row', gap: space.m },
  side: { flex: 1, justifyContent: 'space-between' },
});
