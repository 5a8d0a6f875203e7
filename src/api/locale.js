import { getNumberFormatSettings } from 'react-native-localize';

/**
 * "," or ".". Not from Intl, which on iOS ignores the user's region setting. Amounts are shown in
 * Western digits, so a script's own mark becomes ".".
 */
export const decimalMark = getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.';
