import { Refusal } from '../utils/Refusal';

// The phone libraries pass on no code for a full disk, only the system's own words.
const SIGNS = [
  /database or disk is full/, // SQLite, on both phones
  /No space left on device/, // A file, on Android and in an iOS exception
  /NSCocoaErrorDomain:640|enough space/, // A folder or a copied file, on iOS
  /QuotaExceededError/, // A browser
];

/** Throws a failed write's error again: as a refusal that says so, if the storage is full. */
export function nameFullStorage(error) {
  const { name, code, message, userInfo } = error ?? {};
  const words = [name, code, message, userInfo?.ExceptionReason].join(' ');
  throw SIGNS.some((sign) => sign.test(words)) ? new Refusal('storageFull') : error;
}
