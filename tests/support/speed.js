import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// Work that React and Jest would do for nothing. None of this changes what the app does.

// React records a stack trace for each element, until this count passes its limit.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// React tells its developer tools of each commit. Until the next, what was worked out still stands.
globalThis.reactCommits = 0;
let currentFibers = new WeakMap();
globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  on() {},
  onCommitFiberRoot() {
    globalThis.reactCommits += 1;
    currentFibers = new WeakMap();
  },
};

// A query reads each element's props, and for each the test renderer would walk up the whole tree.
const { act, createElement } = require('react');
let sample;
act(() => void (sample = require('react-test-renderer').create(createElement('View'))));
const element = Object.getPrototypeOf(sample.root);
const { _currentFiber: findFiber } = element;
element._currentFiber = function () {
  if (!currentFibers.has(this)) currentFibers.set(this, findFiber.call(this));
  return currentFibers.get(this);
};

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
