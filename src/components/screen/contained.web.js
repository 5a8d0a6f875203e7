import { StyleSheet } from 'react-native';

/** A browser has to be told, or it lays out every view from here up to the root. */
export const contained = [StyleSheet.absoluteFill, { contain: 'size layout' }];
