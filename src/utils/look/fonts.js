// Each name is both the file name that Android looks up and the PostScript name that iOS does.
export const fonts = {
  regular: { fontFamily: 'Roboto-Regular' },
  medium: { fontFamily: 'Roboto-Medium' },
  bold: { fontFamily: 'Roboto-Bold' },
};

/** A phone applies the user's text size by itself. */
export const textSize = (size) => size;
