import { useWindowDimensions } from 'react-native';

/** The user's text size, where 1 is the standard. */
export const useFontScale = () => useWindowDimensions().fontScale;
