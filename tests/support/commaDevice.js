// Import this first to run a test file on a phone whose decimal mark is a comma.
globalThis.deviceMark = ',';
