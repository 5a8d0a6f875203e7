import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../../components/screen/useFontScale';
import { useKeyboardShown } from '../../components/screen/useKeyboardShown';
import { useMargins } from '../../components/screen/useMargins';
import { useCalculator } from '../../stores/calculator';
import { layOutCalculator } from '../../utils/look/calculatorLayout';
import { CONTENT_WIDTH, LOW_SCREEN, TAB_BAR_HEIGHT } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';

/** The least width of the card and of the form, for them to stand side by side. */
const LEAST_PANE = 280;

/** The calculator's layout for the height that its `onLayout` hears. */
export function useCalculatorLayout() {
  const window = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [height, setHeight] = useState(window.height - top - bottom - TAB_BAR_HEIGHT);
  const keyboardShown = useKeyboardShown();

  const sideBySide = window.width - left - right >= 2 * LEAST_PANE && height < LOW_SCREEN;
  const panes = sideBySide ? 2 : 1;
  const margins = useMargins(panes * CONTENT_WIDTH);
  const width = margins.width / panes;
  const layout = layOutCalculator({
    width,
    height,
    sideBySide,
    fontScale: useFontScale(),
    // A browser does not tell of its keyboard.
    keyboardDown: !keyboardShown && Platform.OS !== 'web',
    name: useCalculator(({ material }) => material.name),
    disclaimer: strings.disclaimer,
  });

  return {
    ...layout,
    ...margins,
    width,
    sideBySide,
    typing: keyboardShown || !layout.showsActions,
    // A page that is out of view may measure as zero.
    onLayout: ({ nativeEvent }) =>
      nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height),
  };
}
