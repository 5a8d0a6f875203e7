import { View } from 'react-native';
import { decimalMark } from '../../../api/locale';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { controlStyles } from '../../../components/fields/controlStyles';
import { Text } from '../../../components/text/Text';
import { openBatch, useCalculator } from '../../../stores/calculator';
import { fitsTotalMode } from '../../../utils/mix/batches';
import { describePlan } from '../../../utils/words/describePlan';
import { strings } from '../../../utils/words/strings';

const words = strings.plan;

function Plan() {
  const { mix, input, material } = useCalculator();
  const { kits, batches } = describePlan(mix, input, decimalMark);
  const hasBatches = Boolean(kits) || input.coats > 1;
  return (
    <View style={controlStyles.field}>
      {material.kitSize !== null && !kits && <Text variant="small">{words.otherRatio}</Text>}
      {hasBatches && (
        <>
          {kits && (
            <Text testID="plan-kits" variant="button">
              {kits}
            </Text>
          )}
          <Text variant="label">{words.mix(input.coats)}</Text>
          <ButtonRow>
            {/* Holds the batches' place, so that the first digit of an area moves nothing. */}
            {!mix && <Button label={strings.noAmount} spokenLabel={words.none} disabled />}
            {batches.map(({ mix: batch, text }, i) => (
              <Button
                key={i}
                testID="plan-batch"
                label={i > 0 ? words.rest(text) : text}
                spokenLabel={words.open(i > 0 ? words.rest(text) : text)}
                endIcon="next"
                disabled={!fitsTotalMode(batch)}
                onPress={() => openBatch(batch)}
              />
            ))}
          </ButtonRow>
        </>
      )}
    </View>
  );
}

/** The kits that the job takes, and one coat as batches that each open in Total. */
export function Batches() {
  return (
    useCalculator(({ input, material }) => material.kitSize !== null || input.coats > 1) && <Plan />
  );
}
