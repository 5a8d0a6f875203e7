import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { useFontScale } from '../../components/screen/useFontScale';
import { useKeyboardShown } from '../../components/screen/useKeyboardShown';
import { useMargins } from '../../components/screen/useMargins';
import { useCalculator } from '../../stores/calculator';
import { cardSizes, slowScale } from '../../utils/look/cardLayout';
import {
  CONTENT_WIDTH,
  HEADER_HEIGHT,
  LINE,
  LOW_SCREEN,
  SLIM_REACH,
  TAB_BAR_HEIGHT,
  TOUCH_SIZE,
  space,
  textSizes,
} from '../../utils/look/theme';
import { AMOUNTS } from '../../utils/mix/mix';
import { captionHeights, fitName } from './longNames';

/** The least width of the card and of the form, for them to stand side by side. */
const LEAST_PANE = 280;
/** A field's box, the mode selector or a row of buttons, with its gap. */
const CONTROL = TOUCH_SIZE + space.s;
/** The card's paddings, borders and mix bar. */
const CARD_TRIM = 2 * space.xl;

/**
 * Shares out the height that the keyboard leaves, by estimates that flexbox then corrects. The
 * figures shrink evenly with it. On the way down the action buttons give way, and the card turns
 * `compact`: a slim header, no mix bar and a short disclaimer.
 */
export function useCalculatorLayout() {
  const [height, setHeight] = useState(useWindowDimensions().height - TAB_BAR_HEIGHT);
  const name = useCalculator(({ material }) => material.name);
  const fontScale = useFontScale();
  const keyboardShown = useKeyboardShown();
  const wide = useMargins(2 * CONTENT_WIDTH);
  const narrow = useMargins();
  const sideBySide = wide.width >= 2 * LEAST_PANE && height < LOW_SCREEN;
  const { width, sides } = sideBySide ? { ...wide, width: wide.width / 2 } : narrow;

  const line = LINE * textSizes.small * fontScale;
  const field = CONTROL + line + space.xs;
  const actions = space.s + CONTROL * Math.round(fontScale);
  // A phone always has its buttons once the keyboard is down. A browser does not tell of one.
  const keyboardDown = !keyboardShown && Platform.OS !== 'web';
  const showsActions =
    keyboardDown ||
    height >= (sideBySide ? 2 * field + actions : LOW_SCREEN * slowScale(fontScale));
  const room = height - (sideBySide ? 0 : field + (showsActions ? actions : 0));

  const card = cardSizes(width, fontScale);
  const fullName = fitName(name, width, fontScale, false);
  const slimName = fitName(name, width, fontScale, true);
  // Only the heights, so that a key in the recipe renders the page only if its caption wraps anew.
  const [fullCaption, slimCaption] = useCalculator(
    useShallow((state) => captionHeights(state, card, fontScale)),
  );
  // The headings take a line, and the disclaimer more as its text grows.
  const fullFrame =
    Math.max(HEADER_HEIGHT, fullName.height) + CARD_TRIM + fullCaption + (1 + 2 * fontScale) * line;
  const compactFrame = slimName.height + Math.max(SLIM_REACH, slimCaption) + 2 * line;
  const leastRows = AMOUNTS.length * (card.leastRow + card.labelLine);
  const compact = room - fullFrame < leastRows + 2 * line;
  const most = room - (compact ? compactFrame : fullFrame);
  // Once its rows have what they need, the card leaves room for the modes, or for a wrapped line.
  const spared = showsActions && !sideBySide ? CONTROL + space.s : line;

  return {
    sideBySide,
    width,
    sides,
    compact,
    name: compact ? slimName : fullName,
    showsActions,
    leastForm: field,
    rowsHeight: Math.max(Math.min(most, leastRows), most - spared),
    typing: keyboardShown || !showsActions,
    // A page that is out of view may measure as zero.
    onLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height),
  };
}
