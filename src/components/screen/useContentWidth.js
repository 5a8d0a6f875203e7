import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The width that a page has between the screen's safe edges. */
export function useContentWidth() {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right;
}
