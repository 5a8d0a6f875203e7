import { Keyboard } from 'react-native';
import { scrollPlace } from '../../utils/look/scrollPlace';
import { space } from '../../utils/look/theme';

/** Less than this below the edge is only padding. */
const MORE_TO_SEE = space.xs + 1;

/** Gives `done` the span of each view in `content`, and null for one that is missing. */
function measure(views, content, done, spans = []) {
  if (spans.length === views.length) return done(spans);
  const add = (span) => measure(views, content, done, [...spans, span]);
  const next = views[spans.length];
  if (!next) return add(null);
  next.measureLayout(content, (x, top, width, height) => add({ top, bottom: top + height }));
}

/**
 * Scrolls a form to what matters now: the focused field, and the latest message. Tells
 * `onContinues` whether there is more below, and `onLeastHeight` how long the content has to be for
 * a question to scroll out of view. It holds no React state, so a key renders nothing.
 */
export function createAutoScroll({ onContinues, onLeastHeight }) {
  const view = { scroll: null, content: null, offset: 0, height: 0, contentHeight: 0 };
  // Where the form is, or was last sent. It may not have arrived, as iOS limits a scroll to the
  // frame of that moment, so a scroll is never left out for being there already.
  let position = 0;
  const anchors = new Map();
  const questions = new Set();
  let focused = [];
  let message = null;
  // Once the user has turned away from the focused field, it is not followed until the next key.
  let turnedAway = false;
  // A form that the user has moved stays where it was put, until there is something new to show.
  let movedByUser = false;
  // A form on a hidden page has no height, and cannot scroll until it is back.
  let owesTop = false;

  function update(changes) {
    Object.assign(view, changes);
    onContinues(view.height > 0 && view.contentHeight - view.offset - view.height > MORE_TO_SEE);
  }

  /** Scrolls by the shortest way, from the present position unless `from` is given. */
  function bringIn([fieldView, boxView], messageView, from) {
    if (view.height === 0) return;
    const views = [fieldView, boxView, messageView, ...questions];
    measure(views, view.content, ([field, box, message, ...questions]) => {
      const end = Math.max(0, view.contentHeight - view.height);
      const start = Math.min(from ?? position, end);
      position = scrollPlace({ field, box, message, questions }, start, view.height);
      onLeastHeight(questions.length > 0 && position > end ? position + view.height : 0);
      view.scroll?.scrollTo({ y: position, animated: false });
    });
  }

  function keepInView() {
    const hasWork = focused.length > 0 || message || questions.size > 0;
    if (hasWork && !movedByUser) bringIn(turnedAway ? [] : focused, message);
  }

  /** As near to the top as leaves the focused field in view. */
  function toTop() {
    owesTop = view.height === 0 && view.offset > 0;
    bringIn(focused, null, 0);
  }

  function resize(changes) {
    update(changes);
    if (owesTop) toTop();
    keepInView();
  }

  function show(shown) {
    [message, movedByUser] = [shown, false];
    keepInView();
  }

  function forget(gone) {
    if (message === gone) message = null;
  }

  // `followField`, `showMessage` and the two that add each return the function that undoes it.
  return {
    keepInView,
    toTop,

    /** `views` are the field with its label, and then its box alone. */
    followField(views) {
      [focused, turnedAway] = [views, false];
      show(null);
      return () => {
        if (focused === views) focused = [];
      };
    },

    showMessage(shown) {
      show(shown);
      return () => forget(shown);
    },

    addAnchor(anchored, name) {
      anchors.set(anchored, name);
      return () => anchors.delete(anchored);
    },

    addQuestion(question) {
      questions.add(question);
      return () => {
        questions.delete(question);
        forget(question);
        onLeastHeight(0);
      };
    },

    /** Goes to the question of that name, for which the keyboard makes room, or else to the field. */
    reveal(name) {
      const named = [...anchors.keys()].filter((anchored) => anchors.get(anchored) === name);
      const question = named.find((anchored) => questions.has(anchored));
      turnedAway = true;
      if (question) {
        Keyboard.dismiss();
        show(question);
      } else {
        movedByUser = true;
        bringIn(named, null);
      }
    },

    noteTyping() {
      if (!turnedAway) return;
      turnedAway = false;
      show(message);
    },

    contentProps: {
      ref(content) {
        view.content = content;
      },
      onLayout: ({ nativeEvent }) => resize({ contentHeight: nativeEvent.layout.height }),
    },

    scrollProps: {
      ref(scroll) {
        view.scroll = scroll;
      },
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        position = nativeEvent.contentOffset.y;
        update({ offset: position });
      },
      onScrollBeginDrag() {
        [turnedAway, movedByUser] = [true, true];
      },
      onLayout: ({ nativeEvent }) => resize({ height: nativeEvent.layout.height }),
      onContentSizeChange: keepInView,
    },
  };
}
