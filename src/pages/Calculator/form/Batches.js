import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../../api/locale';
import { Tappable } from '../../../components/buttons/Tappable';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { openBatch, useCalculator } from '../../../stores/calculator';
import { INPUT_FIELDS } from '../../../utils/fields/fields';
import { fonts } from '../../../utils/look/fonts';
import { TOUCH_SIZE, colors, radius, space } from '../../../utils/look/theme';
import { countsKits } from '../../../utils/mix/batches';
import { departuresFromKit } from '../../../utils/mix/kits';
import { hasShares } from '../../../utils/mix/recipe';
import { describeKitContents } from '../../../utils/words/describe';
import { describeParameters } from '../../../utils/words/describeParameters';
import { describeBatches, describeJobKits } from '../../../utils/words/describePlan';
import { strings } from '../../../utils/words/strings';
import { useSettled } from '../../common/form/typing';

const words = strings.plan;

function Batch({ batch }) {
  const { title, contents, times, mix } = batch;
  const opens = Boolean(times) || mix.base.lte(INPUT_FIELDS.baseAmount.max);
  return (
    <Tappable
      testID="plan-batch"
      aria-label={words.open(title, contents)}
      disabled={!opens}
      onPress={() => openBatch(batch)}
      style={styles.batch}
      pressedStyle={styles.pressed}
    >
      <Text style={styles.words}>
        <Text tone={opens ? 'action' : 'muted'} style={fonts.bold}>
          {title}
        </Text>
        {`, ${contents}`}
      </Text>
      {opens && <Icon name="next" tone="action" size={22} />}
    </Tappable>
  );
}

function Plan() {
  const { mix, input } = useCalculator();
  // While a share below it is retyped, the plan keeps its height, so that the field stays put.
  const [height, setHeight] = useState(0);
  const hadMix = useSettled(Boolean(mix));
  if (!mix) return hadMix && <View key="held" style={[styles.plan, { height }]} />;
  return (
    <View style={styles.plan} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View style={styles.heading}>
        {countsKits(input) && (
          <Text testID="plan-kits" style={fonts.bold}>
            {describeJobKits(mix, input, decimalMark)}
          </Text>
        )}
        {input.additiveInKit && <Text variant="small">{describeKitContents(input)}</Text>}
        <Text variant="label">{words.mix(input.coats)}</Text>
      </View>
      {describeBatches(mix, input, decimalMark).map((batch, i) => (
        <Batch key={i} batch={batch} />
      ))}
    </View>
  );
}

function selectWhyNoKits({ input, material }) {
  if (material.kitSize === null || input.kitSize !== null || !hasShares(input)) return null;
  return words.notCounted(
    describeParameters(departuresFromKit(input, material), material, decimalMark),
  );
}

/** The kits that the job takes, and one coat as batches that each open with their amounts. */
export function Batches() {
  const hasPlan = useCalculator(
    ({ mix, input, material }) => (mix ? input : material).kitSize !== null || input.coats > 1,
  );
  const whyNoKits = useCalculator(selectWhyNoKits);
  return (
    <>
      {whyNoKits && <Text variant="small">{whyNoKits}</Text>}
      {hasPlan && <Plan />}
    </>
  );
}

const styles = StyleSheet.create({
  plan: { gap: space.s, padding: space.s, borderRadius: radius.card, backgroundColor: colors.tint },
  heading: { paddingHorizontal: space.xs },
  batch: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
  pressed: { backgroundColor: colors.page },
});
