import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { disclaimerHeight } from '../../components/MixCard/Disclaimer';
import { CARD_FRAME } from '../../components/MixCard/MixCard';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { useFontScale } from '../../components/screen/useFontScale';
import { CONTENT_WIDTH, TAB_BAR_HEIGHT } from '../../utils/look/theme';

const PARTS = ['page', 'header', 'name', 'amounts'];

function densityFor(height, sideBySide, fontScale) {
  if (height >= 690 * fontScale) return 'roomy';
  return height >= (sideBySide ? 250 * fontScale : 400 + 100 * (fontScale - 1)) ? 'tight' : 'compact';
}

/** The measured `heights` of the page and its parts, and `on.part` for each one's `onLayout`. */
function useHeights() {
  const page = useWindowDimensions().height - TAB_BAR_HEIGHT;
  const [heights, setHeights] = useState({ page, header: 52, name: 18, amounts: 0 });
  const on = useMemo(() => {
    const measure = (part) => ({ nativeEvent: { layout: { height } } }) => {
      // A page that is out of view may measure as zero.
      if (height > 0) setHeights((old) => (old[part] === height ? old : { ...old, [part]: height }));
    };
    return Object.fromEntries(PARTS.map((part) => [part, measure(part)]));
  }, []);
  return [heights, on];
}

/**
 * Shares out the page's height, which is what a keyboard takes from. The disclaimer and one field
 * always have their place. As it shrinks, the card tightens; then the action buttons join the form;
 * then the header, leaving the material's name; then the disclaimer is cut to its first sentence;
 * and last the amounts join the form.
 */
export function useCalculatorLayout() {
  const width = useContentWidth();
  const fontScale = useFontScale();
  const [{ page, header, name, amounts }, on] = useHeights();

  const sideBySide = width >= 560 && page < 520;
  const paneWidth = Math.min(CONTENT_WIDTH, sideBySide ? width / 2 : width);
  const field = 14 + 17 * fontScale + Math.max(48, 8 + 24 * fontScale) - 4;
  const actions = 64 * Math.ceil(fontScale - 0.3);
  const full = disclaimerHeight(paneWidth - CARD_FRAME.width, fontScale);
  const short = 4 + 16 * fontScale;

  // What is left once the amounts, and the field that is under them, have their place.
  const room = page - amounts - CARD_FRAME.height - (sideBySide ? 0 : field);
  const pinsAmounts = sideBySide || room >= name + short;
  const formRoom = sideBySide ? page - header : pinsAmounts ? room + field - header - full : page - full;
  const pinsHeader = pinsAmounts && formRoom >= (sideBySide ? 2 : 1.3) * field;

  return {
    paneWidth,
    density: densityFor(page, sideBySide, fontScale),
    cardPlace: sideBySide ? 'beside' : pinsAmounts ? 'above' : 'inForm',
    pinsHeader,
    pinsActions: (pinsHeader || !pinsAmounts) && formRoom - actions >= 1.7 * field,
    shortDisclaimer: pinsAmounts ? room < (pinsHeader && !sideBySide ? 0 : name) + full : page < full + 3 * field,
    on,
  };
}
