import { randomUUID } from 'node:crypto';
import { FakeStorage } from './FakeStorage';

/** Returns `Services` for tests. `files.contentsByPath` holds the written files. */
export function createFakeServices(overrides = {}) {
  const contentsByPath = new Map<string, string>();
  return {
    storage: new FakeStorage(),
    files: {
      contentsByPath,
      writeCacheFile: jest.fn(async (fileName, content) => {
        contentsByPath.set(`/cache/${fileName}`, content);
        return `/cache/${fileName}`;
      }),
    },
    sharing: { shareCsvFile: jest.fn(async () => {}), shareMessage: jest.fn(async () => {}) },
    haptics: { triggerTick: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    locale: {
      getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
      getCurrencies: () => ['USD'],
    },
    datePicker: { kind: 'dialog', open: jest.fn(async () => null) },
    getCurrentTime: () => new Date(),
    generateId: () => randomUUID(),
    ...overrides,
  };
}
