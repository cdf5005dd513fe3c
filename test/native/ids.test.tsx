import { fakeRandomValuesModule } from './fakeNativeModules';

describe('generateId', () => {
  it('builds a version 4 UUID from native random bytes when the engine has no crypto', () => {
    // Reproduces a phone's globals before the polyfill loads: bridgeless, and without `crypto`.
    Reflect.deleteProperty(globalThis, 'crypto');
    Object.assign(globalThis, { RN$Bridgeless: true });
    const { generateId } = jest.requireActual('../../src/services/native/ids');
    // The bytes 0x00 to 0x0F.
    fakeRandomValuesModule.getRandomBase64.mockReturnValueOnce('AAECAwQFBgcICQoLDA0ODw==');

    expect(generateId()).toBe('00010203-0405-4607-8809-0a0b0c0d0e0f');
  });
});
