// react-native-web always reports 1, whatever the browser's text size.
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useFontScale = () => fontScale;
