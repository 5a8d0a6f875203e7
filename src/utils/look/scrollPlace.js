import { space } from './theme';

// Works out where a form scrolls to. A span is a view's `{ top, bottom }` in the form's content.

/** Less than this of a message says nothing. */
const FIRST_LINE = space.l;

/**
 * The offset nearest to `from` that shows each span in a form of this `height`. Where they cannot
 * all fit, the last one wins. One that is taller than the form may stay wherever it fills it.
 */
const showing = (spans, from, height) =>
  spans.filter(Boolean).reduce((y, { top, bottom }) => {
    const ends = [top, bottom + space.xs - height];
    return Math.min(Math.max(...ends), Math.max(y, Math.min(...ends)));
  }, from);

/**
 * The offset nearest to `from` that shows a field's `box`, then as much of the `message` as fits,
 * and then the `field` with its label. Any of them may be missing. A message waits where it is if
 * not even its first line would show. No answers show without their question: if the form's top
 * edge would cut one of the `questions`, the form stops before it, or else goes past it.
 */
export function scrollPlace({ field, box, message, questions }, from, height) {
  const beginning = message && {
    top: message.top,
    bottom: Math.min(message.bottom, message.top + height - space.xs),
  };
  const withMessage = showing([field, beginning, box], from, height);
  const depth = message && Math.round(message.top - withMessage);
  const spans = [field, depth >= 0 && depth + FIRST_LINE <= height && beginning, box];

  const y = showing(spans, from, height);
  const cut = questions.find(({ top, bottom }) => top < y && y < bottom);
  if (!cut) return y;
  // A question's frame has this much padding over its words.
  const before = showing(spans, cut.top, height);
  return before <= cut.top + space.s ? before : cut.bottom;
}
