import { space } from '../../utils/look/theme';

/** Less than this below the edge is only padding. */
const MORE_TO_SEE = space.xs + 1;

/**
 * Scrolls a form to what matters now: the focused field, and the latest message. Tells
 * `onContinues` whether there is more below. It holds no React state, so a key renders nothing.
 */
export function createAutoScroll(onContinues) {
  const view = { scroll: null, content: null, offset: 0, height: 0, contentHeight: 0 };
  // Where the form is, or was last sent. It may not have arrived, as iOS limits a scroll to the
  // frame of that moment, so a scroll is never left out for being there already.
  let position = 0;
  const anchors = new Map();
  let field = [];
  let message = null;
  let messageFirst = false;
  // Once the user has gone elsewhere, the form stays where it was put.
  let movedByUser = false;
  // A form on a hidden page has no height, and cannot scroll until it is back.
  let owesTop = false;

  function update(changes) {
    Object.assign(view, changes);
    onContinues(view.height > 0 && view.contentHeight - view.offset - view.height > MORE_TO_SEE);
  }

  /** Brings each view in by the shortest way. Where they cannot all fit, the last one wins. */
  function bringIn([first, ...rest], y = position) {
    if (view.height === 0) return;
    if (first) {
      first.measureLayout(view.content, (x, top, width, height) => {
        // One that is taller than the form, such as long notes, may stay wherever it fills it.
        const ends = [top, top + height + space.xs - view.height];
        bringIn(rest, Math.min(Math.max(...ends), Math.max(y, Math.min(...ends))));
      });
    } else {
      position = y;
      view.scroll?.scrollTo({ y, animated: false });
    }
  }

  function keepInView() {
    const [labelled, box] = field;
    const views = messageFirst ? [labelled, box, message] : [labelled, message, box];
    if (!movedByUser && views.some(Boolean)) bringIn(views.filter(Boolean));
  }

  /** As near to the top as leaves the focused field in view. */
  function toTop() {
    owesTop = view.height === 0 && view.offset > 0;
    bringIn(field, 0);
  }

  function resize(changes) {
    update(changes);
    if (owesTop) toTop();
    keepInView();
  }

  function refocus(onMessage) {
    messageFirst = onMessage;
    movedByUser = false;
    keepInView();
  }

  // Each of `followField`, `showMessage` and `addAnchor` returns the function that undoes it.
  return {
    keepInView,
    toTop,

    /** `views` are the field with its label, and then its box alone. */
    followField(views) {
      [field, message] = [views, null];
      refocus(false);
      return () => {
        if (field === views) field = [];
      };
    },

    showMessage(shown, beforeField) {
      message = shown;
      refocus(beforeField);
      return () => {
        if (message === shown) [message, messageFirst] = [null, false];
      };
    },

    addAnchor(anchored, name) {
      anchors.set(anchored, name);
      return () => anchors.delete(anchored);
    },

    reveal(name) {
      movedByUser = true;
      bringIn([...anchors.keys()].filter((anchored) => anchors.get(anchored) === name));
    },

    /** Typing on brings the field back, if a question or the user has scrolled it away. */
    noteTyping: () => (messageFirst || movedByUser) && refocus(false),

    contentProps: {
      ref(content) {
        view.content = content;
      },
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
        movedByUser = true;
      },
      onLayout: ({ nativeEvent }) => resize({ height: nativeEvent.layout.height }),
      onContentSizeChange: (width, contentHeight) => resize({ contentHeight }),
    },
  };
}
