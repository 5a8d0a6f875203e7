// The file library converts 'utf8' in JavaScript, which is slow and takes much memory. It passes
// base64 straight through, so text is converted here, with the engine's built-in functions.

/** Well under the number of arguments that a call can take. */
const BYTES_PER_CALL = 8192;

export function toBase64(text) {
  const bytes = new TextEncoder().encode(text);
  const parts = [];
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    parts.push(String.fromCharCode.apply(null, bytes.subarray(start, start + BYTES_PER_CALL)));
  }
  return btoa(parts.join(''));
}

const BEYOND_ASCII = /[\x80-\xff]+/g;
const LAST_CHARACTER = /[\xc0-\xff][\x80-\xbf]*$/;

/**
 * Returns a function from each next piece of a UTF-8 file to its text, which throws if that is not
 * UTF-8. Hermes has no TextDecoder.
 */
export function createDecoder() {
  let held = '';
  return (base64) => {
    const bytes = held + atob(base64);
    // A piece can end inside a character, so its last one waits for the next piece.
    held = bytes.slice(-4).match(LAST_CHARACTER)?.[0] ?? '';
    return bytes
      .slice(0, bytes.length - held.length)
      .replace(BEYOND_ASCII, (run) => decodeURIComponent(escape(run)));
  };
}
