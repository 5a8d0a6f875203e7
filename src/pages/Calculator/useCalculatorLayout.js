import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { disclaimerHeight } from '../../components/MixCard/Disclaimer';
import { CARD_FRAME } from '../../components/MixCard/MixCard';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { useFontScale } from '../../components/screen/useFontScale';
import { useCalculator } from '../../stores/calculator';
import { CONTENT_WIDTH, SLIM_REACH, TAB_BAR_HEIGHT, TOUCH_SIZE } from '../../utils/look/theme';

const GUESSES = { header: 52, slim: 48, amounts: 0 };

function densityFor(height, sideBySide, fontScale) {
  const more = fontScale - 1;
  if (height >= 690 + 690 * more) return 'roomy';
  return height >= (sideBySide ? 280 + 280 * more : 400 + 240 * more) ? 'tight' : 'compact';
}

/**
 * The measured `heights` of the page and its parts, and `on.part` for each one's `onLayout`. Only
 * one of the two headers is on show, so the other's height is forgotten with a change of `title`.
 */
function useHeights(title) {
  const page = useWindowDimensions().height - TAB_BAR_HEIGHT;
  const [heights, setHeights] = useState({ ...GUESSES, page, title, shown: 'header' });
  if (heights.title !== title) {
    const hidden = heights.shown === 'slim' ? 'header' : 'slim';
    setHeights({ ...heights, title, [hidden]: GUESSES[hidden] });
  }

  const on = useMemo(() => {
    const measure =
      (part, more) =>
      ({
        nativeEvent: {
          layout: { height },
        },
      }) =>
        // A page that is out of view may measure as zero.
        height > 0 && setHeights((old) => ({ ...old, ...more, [part]: height }));
    return {
      page: measure('page'),
      amounts: measure('amounts'),
      header: measure('header', { shown: 'header' }),
      slim: measure('slim', { shown: 'slim' }),
    };
  }, []);
  return [heights, on];
}

/**
 * Shares out the page's height, which is what a keyboard takes from. The disclaimer and one field
 * always have their place. As it shrinks, the card tightens; then the action buttons join the form;
 * then the header slims down; then the disclaimer is cut to its first sentence;
 * and last the amounts join the form.
 */
export function useCalculatorLayout() {
  const width = useContentWidth();
  const fontScale = useFontScale();
  const [{ page, header, slim, amounts }, on] = useHeights(
    useCalculator(({ material }) => material.name),
  );

  const name = slim - SLIM_REACH;
  const short = 4 + 16 * fontScale;
  // Beside the form, the card needs room to scroll in between the name and the disclaimer.
  const leastBeside = name + TOUCH_SIZE * fontScale + short + CARD_FRAME.height;
  const sideBySide = width >= 560 && page < 520 && page >= leastBeside;
  const paneWidth = Math.min(CONTENT_WIDTH, sideBySide ? width / 2 : width);
  // A field's box, the same with its label, the action buttons, and the whole disclaimer.
  const box = 6 + Math.max(48, 8 + 24 * fontScale);
  const field = box + 4 + 17 * fontScale;
  const actions = 8 + 56 * Math.ceil(fontScale - 0.3);
  const full = disclaimerHeight(paneWidth - CARD_FRAME.width, fontScale);

  const left = page - amounts - CARD_FRAME.height;
  const fits = (onCard, ofForm) => left >= onCard + (sideBySide ? 0 : ofForm);
  const pinsAmounts = sideBySide || fits(name + short, box);

  return {
    paneWidth,
    density: densityFor(page, sideBySide, fontScale),
    cardPlace: sideBySide ? 'beside' : pinsAmounts ? 'above' : 'inForm',
    slimHeader: pinsAmounts && !fits(header + full, 1.3 * field),
    pinsActions: sideBySide
      ? page >= actions + 2 * field
      : fits(header + full, actions + 1.3 * field),
    shortDisclaimer: pinsAmounts ? !fits(name + full, field) : page < full + 4 * field,
    on,
  };
}
