import Share from 'react-native-share';
import type { SharingService } from '../types';

/** Encodes each segment, because `encodeURI` would leave `#` and `?` as URL delimiters. */
function toFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const nativeSharing: SharingService = {
  // Android resolves before the target app has read the file, so the file is not deleted here.
  async shareCsvFile(path) {
    await Share.open({ url: toFileUrl(path), type: 'text/csv', failOnCancel: false });
  },
  async shareMessage(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
