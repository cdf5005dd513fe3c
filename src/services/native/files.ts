import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import type { FileService } from '../types';

export const nativeFiles: FileService = {
  async writeCacheFile(fileName, content) {
    // react-native-share's Android FileProvider exposes the cache directory, not the documents.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, content, 'utf8');
    return path;
  },
};
