import { View } from 'react-native';
import { contained } from '../../../components/screen/contained';
import { useFontScale } from '../../../components/screen/useFontScale';
import { Text } from '../../../components/text/Text';
import { withUnitsKept } from '../../../components/text/withUnitsKept';
import { useCalculator } from '../../../stores/calculator';
import { linesFor } from '../../../utils/look/textWidth';
import { LINE, textSizes } from '../../../utils/look/theme';

/** A bare string, so that a keystroke renders no view for it. */
function CoversText({ wraps }) {
  const text = useCalculator(({ covers }) => covers?.text);
  return wraps && text ? withUnitsKept(text) : text;
}

/** The area that the mix covers, in a line of this `width`. */
export function Covers({ width }) {
  const size = textSizes.small * useFontScale();
  const lines = useCalculator(({ covers }) => (covers ? linesFor(covers.room, size, width) : 0));
  const counted = useCalculator(({ covers }) => covers?.counted);
  if (lines === 0) return null;
  return (
    <View testID="covers">
      <View style={{ height: Math.ceil(lines * LINE * size) }}>
        <Text variant="small" style={[contained, { includeFontPadding: false }]}>
          <CoversText wraps={lines > 1} />
        </Text>
      </View>
      {counted && <Text variant="small">{counted}</Text>}
    </View>
  );
}
