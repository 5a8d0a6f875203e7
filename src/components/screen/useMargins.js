import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH } from '../../utils/look/theme';

/**
 * The `width` of a page's content, up to `widest`, and the padding at its `sides` that centres it
 * between the screen's safe edges.
 */
export function useMargins(widest = CONTENT_WIDTH) {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - left - right;
  const width = Math.min(safeWidth, widest);
  const spare = (safeWidth - width) / 2;
  return { width, sides: { paddingLeft: left + spare, paddingRight: right + spare } };
}
