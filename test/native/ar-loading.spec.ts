import { nativeAr } from '@/services/device/native/ar/native-ar';

jest.mock('@reactvision/react-viro', () => {
  throw new Error('The Viro renderer is not linked');
});

it('loads, and reports no AR support, where importing Viro throws', async () => {
  expect(await nativeAr.isSupported()).toBe(false);
});
