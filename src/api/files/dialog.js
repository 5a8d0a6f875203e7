import { errorCodes } from '@react-native-documents/picker';

const NO_FAULT = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** The one file of a phone's file dialog, or null if that was cancelled or is open already. */
export async function unlessCancelled(dialog) {
  try {
    return (await dialog)[0];
  } catch (error) {
    if (NO_FAULT.includes(error?.code)) return null;
    throw error;
  }
}
