import { StyleSheet } from 'react-native';

/** A row, so that the face is as high as its picker without growing. */
export const pickerStyles = StyleSheet.create({ picker: { flexDirection: 'row' } });
