import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { nativeGallery } from '@/services/device/native/gallery';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const URIS = ['file:///a.heic', 'file:///b.jpg', 'file:///c.png'];
const PICKED = { canceled: false, assets: URIS.map((uri) => ({ uri })) };
const CANCELED = { canceled: true, assets: null };

describe('pickImages', () => {
  it('returns the URIs of the chosen images', async () => {
    launchImageLibraryAsync.mockResolvedValue(PICKED);
    expect(await nativeGallery.pickImages(10)).toEqual(URIS);
  });

  it('enforces the limit where the picker ignores it', async () => {
    launchImageLibraryAsync.mockResolvedValue(PICKED);
    expect(await nativeGallery.pickImages(2)).toHaveLength(2);
  });

  it('returns no URI when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED);
    expect(await nativeGallery.pickImages(10)).toEqual([]);
  });
});

describe('takePendingImages', () => {
  it('returns the pick during which Android ended the app', async () => {
    getPendingResultAsync.mockResolvedValue(PICKED);
    expect(await nativeGallery.takePendingImages()).toEqual(URIS);
  });

  it.each([null, CANCELED])('returns no URI for the result %j', async (result) => {
    getPendingResultAsync.mockResolvedValue(result);
    expect(await nativeGallery.takePendingImages()).toEqual([]);
  });

  it('rejects when the pick failed', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Cannot read the file' });
    await expect(nativeGallery.takePendingImages()).rejects.toThrow('ERR_READ');
  });
});
