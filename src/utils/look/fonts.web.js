const fontFamily = 'Roboto, sans-serif';

export const fonts = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  bold: { fontFamily, fontWeight: '700' },
};

/** In rem, so that text follows the browser's text size as it follows a phone's. */
export const textSize = (size) => `${size / 16}rem`;
