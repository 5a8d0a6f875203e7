test('ids work where, as on a phone, there is no built-in random source', () => {
  const { crypto } = globalThis;
  Object.defineProperty(globalThis, 'crypto', {
    value: undefined,
    configurable: true,
    writable: true,
  });
  jest.doMock('react-native-get-random-values', () => {
    globalThis.crypto = { getRandomValues: (bytes) => crypto.getRandomValues(bytes) };
  });
  const { newId } = require('../../src/api/ids');
  expect(newId()).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
  globalThis.crypto = crypto;
});
