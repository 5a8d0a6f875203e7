import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// Work that React and Jest would do for nothing. None of this changes what the app does.

// React reads the clock for each component, and the preset's mock would keep every call.
performance.now = Date.now;

// Each use of an export of React Native would go through Jest's `require` again.
const reactNative = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Reflect.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// Left to itself, V8 keeps each finished file's copy of React Native. A worker then grows to
// gigabytes, and takes longer to end than Jest allows.
setFlagsFromString('--expose-gc');
runInNewContext('gc')();
