import { StyleSheet } from 'react-native';

/** Fills a parent of a set height, so that new text in it lays nothing else out again. */
export const contained = StyleSheet.absoluteFill;
