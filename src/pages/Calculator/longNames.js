import { decimalMark } from '../../api/locale';
import { linesFor } from '../../utils/look/textWidth';
import { HEADER_HEIGHT, LINE, TOUCH_SIZE, space, textSizes } from '../../utils/look/theme';
import { joinPhrases } from '../../utils/words/describe';
import { recipePhrases } from '../../utils/words/describeParameters';
import { shorten } from '../../utils/words/shorten';

// Long names give way, so that they never push an amount out of view.

/** What the header's arrow, unit and About button take from the name's width. */
const BESIDE_NAME = 4 * TOUCH_SIZE - space.m;
/** Fewer letters than this would not tell two products apart. */
const FEWEST_LETTERS = 10;

/** The name, with as much cut from its middle as makes it fit. */
function cutToFit(name, fits) {
  let text = name;
  for (let room = name.length; room >= FEWEST_LETTERS && !fits(text); room -= 1) {
    text = shorten(name, room);
  }
  return text;
}

/**
 * How a material's name stands in the header: its `text`, whether that is set `small`, and its
 * `height`. It gets the lines that the header holds, and at least two. A name that needs more is
 * set small, and then cut in the middle.
 */
export function fitName(name, pageWidth, fontScale, small) {
  const size = fontScale * (small ? textSizes.small : textSizes.input);
  const most = Math.max(2, Math.floor(HEADER_HEIGHT / (LINE * size)));
  const linesOf = (text) => linesFor(text, size, pageWidth - BESIDE_NAME);
  if (!small && linesOf(name) > most) return fitName(name, pageWidth, fontScale, true);
  const text = cutToFit(name, (each) => linesOf(each) <= most);
  return { text, small, height: linesOf(text) * LINE * size };
}

/**
 * The phrases of the caption of a card with these `sizes`. The additive's name, which its field
 * gives in full, takes one line at most.
 */
export function captionPhrases(recipe, shownChanges, sizes) {
  const fits = (name) => linesFor(name, sizes.label, sizes.width) === 1;
  const additiveName = recipe.additiveName && cutToFit(recipe.additiveName, fits);
  return recipePhrases({ ...recipe, additiveName }, decimalMark, shownChanges);
}

/** That caption's height on the full card, and on the compact one. */
export function captionHeights({ recipe, shownChanges }, sizes, fontScale) {
  const caption = joinPhrases(
    ...captionPhrases(recipe, shownChanges, sizes).map(({ text }) => text),
  );
  return [textSizes.small, textSizes.note].map(
    (size) => linesFor(caption, size * fontScale, sizes.width) * LINE * size * fontScale,
  );
}
