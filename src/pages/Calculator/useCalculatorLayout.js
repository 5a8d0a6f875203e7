import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { useFontScale } from '../../components/screen/useFontScale';
import { CONTENT_WIDTH, TAB_BAR_HEIGHT } from '../../utils/look/theme';

// Heights at the standard text size.
const FIELD = 76;
const HEADER = 48;
const ACTION_BAR = 68;
/** The material, the mode and the amount. */
const TOP_OF_FORM = 196;

function densityFor(height, sideBySide, fontScale) {
  if (height >= 700 * fontScale) return 'roomy';
  return height >= (sideBySide ? 250 : 440) ? 'tight' : 'compact';
}

/**
 * Shares out the page's measured height, which is what a keyboard takes from. As it shrinks, the
 * card tightens, then the header goes, then the action bar joins the form, and last the card.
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
  const spare = cardFits ? room : height;

  return {
    paneWidth: Math.min(CONTENT_WIDTH, sideBySide ? width / 2 : width),
    density: densityFor(height, sideBySide, fontScale),
    cardPlace: sideBySide ? 'beside' : cardFits ? 'above' : 'inForm',
    showsHeader: spare >= HEADER + ACTION_BAR + TOP_OF_FORM * fontScale,
    pinsActions: spare >= (ACTION_BAR + 2 * FIELD) * fontScale,
    // A page that is out of view may measure as zero.
    onPageLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height),
    onCardLayout: ({ nativeEvent: { layout } }) => setCardHeight(layout.height),
  };
}
