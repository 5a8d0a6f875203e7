import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../../api/locale';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Tappable } from '../../../components/buttons/Tappable';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { openBatch, useCalculator } from '../../../stores/calculator';
import { INPUT_FIELDS } from '../../../utils/fields/fields';
import { fonts } from '../../../utils/look/fonts';
import { TOUCH_SIZE, colors, radius, space } from '../../../utils/look/theme';
import { describePlan } from '../../../utils/words/describePlan';
import { strings } from '../../../utils/words/strings';

const words = strings.plan;

/** Holds the batches' place, so that the first digit of an area moves nothing. */
const NO_BATCH = { title: words.none, amount: strings.noAmount };

function Batch({ batch }) {
  const { title, amount, times, mix } = batch;
  const opens = Boolean(times || mix?.grandTotal.lte(INPUT_FIELDS.totalAmount.max));
  return (
    <Tappable
      testID={mix && 'plan-batch'}
      aria-label={mix ? words.open(title, amount) : title}
      disabled={!opens}
      onPress={() => openBatch(batch)}
      style={styles.batch}
      pressedStyle={styles.pressed}
    >
      <View style={styles.words}>
        <Text tone={opens ? 'action' : 'muted'} style={fonts.bold}>
          {title}
        </Text>
        <Text variant="small">{amount}</Text>
      </View>
      {opens && <Icon name="next" tone="action" size={22} />}
    </Tappable>
  );
}

function Plan() {
  const { mix, input } = useCalculator();
  const { kits, batches } = describePlan(mix, input, decimalMark);
  return (
    <View style={styles.plan}>
      <View style={styles.heading}>
        {kits && (
          <Text testID="plan-kits" style={fonts.bold}>
            {kits}
          </Text>
        )}
        <Text variant="label">{words.mix(input.coats)}</Text>
      </View>
      <ButtonRow>
        {(mix ? batches : [NO_BATCH]).map((batch, i) => (
          <Batch key={i} batch={batch} />
        ))}
      </ButtonRow>
    </View>
  );
}

/** The kits that the job takes, and one coat as batches that each open with their amounts. */
export function Batches() {
  const hasPlan = useCalculator(({ input }) => input.kitSize !== null || input.coats > 1);
  const lacksKits = useCalculator(({ form, input }) => form.kitSize !== null && !input.kitSize);
  return (
    <>
      {lacksKits && <Text variant="small">{words.otherRatio}</Text>}
      {hasPlan && <Plan />}
    </>
  );
}

const styles = StyleSheet.create({
  plan: { gap: space.s, padding: space.s, borderRadius: radius.card, backgroundColor: colors.tint },
  heading: { paddingHorizontal: space.xs },
  batch: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  words: { flexShrink: 1 },
  pressed: { backgroundColor: colors.page },
});
