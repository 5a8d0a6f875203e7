import fc from 'fast-check';
import { NativeModules, TextInput } from 'react-native';
import { PHONES, hideKeyboard, hold } from './device';
import { DeviceFault, loggedFaults } from './deviceFault';
import { engine } from './memoryEngine';
import { phone } from './phone';

// Only native modules are stood in for.
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => require('./memoryEngine').engine,
}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./phone').fileSystem);
jest.mock('@react-native-documents/picker', () => require('./phone').documents);
jest.mock('@sayem314/react-native-keep-awake', () => require('./phone').keepAwake);
jest.mock('react-native-share', () => require('./phone').share);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-localize', () => ({
  getNumberFormatSettings: () => ({ decimalSeparator: globalThis.deviceMark ?? '.' }),
}));
jest.mock('react-native-safe-area-context', () => require('./safeArea').safeArea);

// A native animation tells the value that it ends on. Without it, Android's pages never fade in.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation((id, node, config, end) =>
  setTimeout(() => end({ finished: true, value: config.toValue }), 16),
);

// The preset's TextInput lacks this method of the real one.
TextInput.prototype.setSelection = jest.fn();

// The stack navigator touches a deprecated API as it loads, which is nothing we can act on.
const { warn } = console;
console.warn = (...args) => String(args[0]).startsWith('InteractionManager') || warn(...args);

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

const unexpected = [];
console.error = (...args) => {
  const fault = args.find((arg) => arg instanceof DeviceFault);
  if (fault) loggedFaults.push(fault.message);
  else unexpected.push(args);
};

afterEach(() => expect(unexpected.splice(0)).toEqual([]));

beforeEach(() => {
  loggedFaults.length = 0;
  engine.reset();
  phone.reset();
  hideKeyboard();
  hold(PHONES.usual.upright);
});
