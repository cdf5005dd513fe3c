import { fakeFileSystemModule } from './fakeNativeModules';
import { nativeFiles } from '../../src/services/native/files';

describe('nativeFiles.writeCacheFile', () => {
  it('resolves with the unencoded path in the cache directory', async () => {
    expect(await nativeFiles.writeCacheFile('Fête 1.csv', '')).toBe('/app/cache/Fête 1.csv');
  });

  it('writes the content as UTF-8 and keeps its byte order mark', async () => {
    await nativeFiles.writeCacheFile('sales.csv', '\uFEFFé');

    // '77u/w6k=' is the Base64 encoding of the bytes EF BB BF C3 A9.
    expect(fakeFileSystemModule.writeFile).toHaveBeenCalledWith(
      '/app/cache/sales.csv',
      '77u/w6k=',
      {},
    );
  });

  it('rejects when the native write fails', async () => {
    fakeFileSystemModule.writeFile.mockRejectedValueOnce(new Error('ENOENT'));

    await expect(nativeFiles.writeCacheFile('sales.csv', '')).rejects.toThrow('ENOENT');
  });
});
