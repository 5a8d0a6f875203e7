import { space } from '../../utils/look/theme';

/** Less than this below the edge is only padding. */
const MORE_TO_SEE = space.xs + 1;

/**
 * Scrolls a form to what matters now: the focused field, and the latest message. Tells
 * `onContinues` whether there is more below. It holds no React state, so a key renders nothing.
 */
export function createKeeper(onContinues) {
  const view = { scroll: null, content: null, offset: 0, height: 0, contentHeight: 0 };
  let field = [];
  let message = null;
  let messageFirst = false;
  // Once the user has scrolled away, the form stays where it was put.
  let dragged = false;

  function update(changes) {
    Object.assign(view, changes);
    onContinues(view.height > 0 && view.contentHeight - view.offset - view.height > MORE_TO_SEE);
  }

  function scrollTo(y) {
    if (y === view.offset) return;
    update({ offset: y });
    view.scroll?.scrollTo({ y, animated: false });
  }

  /** Brings each view in by the shortest way. Where they cannot all fit, the last one wins. */
  function bringIn([first, ...rest], from) {
    first.measureLayout(view.content, (x, top, width, height) => {
      // One that is taller than the form, such as long notes, may stay wherever it fills it.
      const ends = [top, top + height + space.xs - view.height];
      const y = Math.min(Math.max(...ends), Math.max(from ?? view.offset, Math.min(...ends)));
      if (rest.length > 0) bringIn(rest, y);
      else scrollTo(y);
    });
  }

  function reveal() {
    const [labelled, box] = field;
    const views = (messageFirst ? [labelled, box, message] : [labelled, message, box]).filter(
      Boolean,
    );
    if (!dragged && view.height > 0 && views.length > 0) bringIn(views);
  }

  function resize(changes) {
    update(changes);
    reveal();
  }

  function attend(first) {
    messageFirst = first;
    dragged = false;
    reveal();
  }

  return {
    /** `views` are the field and then its box. Returns how to let go of them. */
    follow(views) {
      [field, message] = [views, null];
      attend(false);
      return () => {
        if (field === views) field = [];
      };
    },

    showMessage(shown, first) {
      message = shown;
      attend(first);
      return () => {
        if (message === shown) [message, messageFirst] = [null, false];
      };
    },

    toTop: () => scrollTo(0),

    /** Typing on brings the field back, if a question has taken its place. */
    noteTyping: () => messageFirst && attend(false),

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
      onScroll: ({ nativeEvent }) => update({ offset: nativeEvent.contentOffset.y }),
      onScrollBeginDrag() {
        dragged = true;
      },
      onLayout: ({ nativeEvent }) => resize({ height: nativeEvent.layout.height }),
      onContentSizeChange: (width, contentHeight) => resize({ contentHeight }),
    },
  };
}
