import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { MixBar } from '../../components/MixBar';
import { cardStyles } from '../../components/screen/cardStyles';
import { Text } from '../../components/text/Text';
import { fonts } from '../../utils/look/fonts';
import { space } from '../../utils/look/theme';
import { describePreview } from '../../utils/words/describePlan';
import { strings } from '../../utils/words/strings';
import { useFormState } from '../common/form/FormContext';

/** What the recipe comes to while it is typed, so that 1 part of sand is seen to be 1 %. */
export function Preview() {
  const recipe = useFormState(({ values }) => values);
  // Until it is said what the kit holds, any amounts for one kit would be a guess.
  const isKitInDoubt = useFormState(({ blocked }) => blocked.includes('additiveInKit'));
  const { title, amounts } = describePreview(
    isKitInDoubt ? { ...recipe, kitSize: null } : recipe,
    decimalMark,
  );
  return (
    <View testID="material-preview" style={[cardStyles.card, styles.card]}>
      <Text variant="label" tone="ink">
        {title}
      </Text>
      <MixBar recipe={recipe} />
      <View style={styles.amounts}>
        {amounts.length === 0 && <Text>{strings.noAmount}</Text>}
        {amounts.map(({ name, label, amount }) => (
          <View key={name} accessible style={styles.amount}>
            <Text style={styles.label}>{`${label} `}</Text>
            <Text style={fonts.bold}>{amount}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, padding: space.m },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
  amount: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  label: { flexShrink: 1 },
});
