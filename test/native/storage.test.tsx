import { fakeAsyncStorageModule } from './fakeNativeModules';
import { createNativeStorage } from '../../src/services/native/storage';
import { StorageFullError } from '../../src/services/storage/errors';

const storage = createNativeStorage();

function createSqliteError(message: string) {
  return Object.assign(new Error(message), {
    code: 'AsyncStorageError',
    userInfo: { type: 'SqliteException' },
  });
}

describe('createNativeStorage', () => {
  it('returns one entry per key, with null for a missing key', async () => {
    fakeAsyncStorageModule.getValues.mockResolvedValueOnce([
      { key: 'settings', value: '{}' },
      { key: 'carts', value: null },
    ]);

    expect(await storage.getItems(['settings', 'carts'])).toEqual({ settings: '{}', carts: null });
  });

  it('writes all entries to the yardtill database in one native call', async () => {
    await storage.setItems({ sale: '1', summary: '2' });

    expect(fakeAsyncStorageModule.setValues.mock.calls).toEqual([
      [
        'yardtill',
        [
          { key: 'sale', value: '1' },
          { key: 'summary', value: '2' },
        ],
      ],
    ]);
  });

  it('removes all keys in one native call', async () => {
    await storage.removeItems(['sale', 'summary']);

    expect(fakeAsyncStorageModule.removeValues.mock.calls).toEqual([
      ['yardtill', ['sale', 'summary']],
    ]);
  });

  it.each([
    ['Android', 'database or disk is full (code 13 SQLITE_FULL)'],
    ['iOS', 'Error code: 13, message: database or disk is full'],
  ])('rejects a write with StorageFullError on the %s SQLITE_FULL message', async (_, message) => {
    fakeAsyncStorageModule.setValues.mockRejectedValueOnce(createSqliteError(message));

    await expect(storage.setItems({ sale: '1' })).rejects.toBeInstanceOf(StorageFullError);
  });

  it('rejects a removal with StorageFullError when the disk is full', async () => {
    fakeAsyncStorageModule.removeValues.mockRejectedValueOnce(
      createSqliteError('database or disk is full'),
    );

    await expect(storage.removeItems(['sale'])).rejects.toBeInstanceOf(StorageFullError);
  });

  it('propagates any other write error', async () => {
    fakeAsyncStorageModule.setValues.mockRejectedValueOnce(createSqliteError('disk I/O error'));

    await expect(storage.setItems({ sale: '1' })).rejects.toMatchObject({
      name: 'AsyncStorageError',
      message: 'disk I/O error',
    });
  });

  it('rejects a failed read instead of reporting missing keys', async () => {
    fakeAsyncStorageModule.getValues.mockRejectedValueOnce(createSqliteError('disk I/O error'));

    await expect(storage.getItems(['settings'])).rejects.toThrow('disk I/O error');
  });
});
