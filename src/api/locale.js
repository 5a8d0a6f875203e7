import { getNumberFormatSettings } from 'react-native-localize';

/**
 * "," or ".". Not from Intl, which on iOS ignores the user's region setting. Amounts are shown in
 * Western digits, so a script's own mark becomes ".". It is read once per start, so that a change
 * of language never changes what a number already typed means.
 */
export const decimalMark = getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.';
