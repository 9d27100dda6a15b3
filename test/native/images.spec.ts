import { ImageManipulator } from 'expo-image-manipulator';
import { nativeImages } from '@/services/device/native/images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width: number, height: number) {
  const createImage = (uri: string) => ({
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri })),
  });
  const original = { ...createImage('file:///original.jpg'), width, height };
  const resized = createImage('file:///resized.jpg');
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, original, resized };
}

const encodeJpeg = () =>
  nativeImages.encodeJpeg('file:///source.heic', { maxEdgePx: 2048, quality: 0.8 });

it.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
  [3000, 3000, { width: 2048 }],
])('resizes a %i x %i image by its long edge alone', async (width, height, expected) => {
  const { context } = mockSourceImage(width, height);
  expect(await encodeJpeg()).toBe('file:///resized.jpg');
  expect(context.resize).toHaveBeenCalledWith(expected);
});

it.each([
  [640, 480],
  [2048, 1536],
])('re-encodes a %i x %i image at its own size', async (width, height) => {
  const { context, original } = mockSourceImage(width, height);
  await encodeJpeg();
  expect(context.resize).not.toHaveBeenCalled();
  expect(original.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('releases the native bitmaps when saving fails', async () => {
  const { context, original, resized } = mockSourceImage(4032, 3024);
  resized.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(encodeJpeg()).rejects.toThrow('ENOSPC');
  for (const { release } of [context, original, resized]) expect(release).toHaveBeenCalledTimes(1);
});

it('releases the context when the source is not an image', async () => {
  const { context } = mockSourceImage(0, 0);
  context.renderAsync.mockReset().mockRejectedValue(new Error('Could not load the image'));
  await expect(encodeJpeg()).rejects.toThrow('Could not load');
  expect(context.release).toHaveBeenCalled();
});
