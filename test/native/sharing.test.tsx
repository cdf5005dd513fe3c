import { fakeShareModule } from './fakeNativeModules';
import { Platform } from 'react-native';
import { nativeSharing } from '../../src/services/native/sharing';

const CANCELLED_RESULT = { success: false, message: 'CANCELED' };

const getSharedOptions = () => fakeShareModule.open.mock.calls[0][0];

/** react-native-share passes `url` to Android and converts it to `urls` for iOS. */
const getSharedUrl = () =>
  Platform.OS === 'ios' ? getSharedOptions().urls[0] : getSharedOptions().url;

beforeEach(() => {
  fakeShareModule.open.mockResolvedValue({ success: true, message: 'OK' });
});

describe('nativeSharing.shareCsvFile', () => {
  it.each([
    ['/app/cache/sales.csv', 'file:///app/cache/sales.csv'],
    ['/app/cache/Fête 1.csv', 'file:///app/cache/F%C3%AAte%201.csv'],
    ['/app/cache/#1?50%.csv', 'file:///app/cache/%231%3F50%25.csv'],
  ])('shares %s as %s', async (path, expectedUrl) => {
    await nativeSharing.shareCsvFile(path);

    expect(getSharedUrl()).toBe(expectedUrl);
  });

  it('declares the CSV media type', async () => {
    await nativeSharing.shareCsvFile('/app/cache/sales.csv');

    expect(getSharedOptions().type).toBe('text/csv');
  });

  it('resolves when the user cancels', async () => {
    fakeShareModule.open.mockResolvedValueOnce(CANCELLED_RESULT);

    await expect(nativeSharing.shareCsvFile('/app/cache/sales.csv')).resolves.toBeUndefined();
  });

  it('rejects when the share sheet fails to open', async () => {
    fakeShareModule.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(nativeSharing.shareCsvFile('/app/cache/sales.csv')).rejects.toThrow(
      'not_available',
    );
  });
});

describe('nativeSharing.shareMessage', () => {
  it('shares the message', async () => {
    await nativeSharing.shareMessage('Ana: $12.00');

    expect(getSharedOptions().message).toBe('Ana: $12.00');
  });

  it('resolves when the user cancels', async () => {
    fakeShareModule.open.mockResolvedValueOnce(CANCELLED_RESULT);

    await expect(nativeSharing.shareMessage('Ana: $12.00')).resolves.toBeUndefined();
  });
});
