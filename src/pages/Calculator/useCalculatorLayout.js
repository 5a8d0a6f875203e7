import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '../../components/useContentWidth';
import { useFontScale } from '../../components/useFontScale';
import { CONTENT_WIDTH, TAB_BAR_HEIGHT } from '../../utils/theme';

// Heights at the standard text size.
const FIELD = 84;
const BARS = 116;
const FORM_BETWEEN_BARS = 140;

function densityFor(height, sideBySide, fontScale) {
  if (height >= 700 * fontScale) return 'roomy';
  return height >= (sideBySide ? 250 : 440) ? 'tight' : 'compact';
}

/**
 * Shares out the page's measured height, which is what a keyboard takes from. As it shrinks, the
 * card tightens, then the header and action bar give way, and last of all the card joins the form.
 */
export function useCalculatorLayout() {
  const width = useContentWidth();
  const fontScale = useFontScale();
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight - TAB_BAR_HEIGHT);
  const [cardHeight, setCardHeight] = useState(0);

  const sideBySide = width >= 560 && height < 520;
  const room = sideBySide ? height : height - cardHeight;
  const cardFits = room >= FIELD * fontScale;

  return {
    paneWidth: Math.min(CONTENT_WIDTH, sideBySide ? width / 2 : width),
    density: densityFor(height, sideBySide, fontScale),
    cardPlace: sideBySide ? 'beside' : cardFits ? 'above' : 'inForm',
    showsBars: (cardFits ? room : height) >= (BARS + FORM_BETWEEN_BARS) * fontScale,
    // A page that is out of view may measure as zero.
    onPageLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height),
    onCardLayout: ({ nativeEvent: { layout } }) => setCardHeight(layout.height),
  };
}
