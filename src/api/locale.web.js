import { getNumberFormatSettings } from 'react-native-localize';

const askBrowser = () => getNumberFormatSettings().decimalSeparator;

/** A browser loads its locale data to answer, which would slow every start. So its answer is kept. */
function separator() {
  try {
    return (localStorage[`paint-mix-decimal-mark:${navigator.language}`] ??= askBrowser());
  } catch {
    // The user has blocked site data. Custom still has to work.
    return askBrowser();
  }
}

export const decimalMark = separator() === ',' ? ',' : '.';
