import Share from 'react-native-share';

/**
 * Opens the share sheet. Resolves to whether the text went to the clipboard instead, which it
 * never does on a phone. On Android it may never settle, so nothing should wait on it.
 */
export async function shareText(message) {
  await Share.open({ message, failOnCancel: false });
  return false;
}
