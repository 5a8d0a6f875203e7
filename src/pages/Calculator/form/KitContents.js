import { Text } from '../../../components/text/Text';
import { useCalculator } from '../../../stores/calculator';
import { isByKits } from '../../../utils/mix/modes';
import { describeKitContents } from '../../../utils/words/describe';

/** What a kit holds, while the calculation starts from kits. */
export function KitContents() {
  const text = useCalculator(
    ({ form, material }) => isByKits(form) && describeKitContents(material),
  );
  return (
    text && (
      <Text testID="kit-contents" variant="small">
        {text}
      </Text>
    )
  );
}
