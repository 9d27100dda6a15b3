// Import this file first: it provides every native module that the production entry needs.
import '@/test/native/support/linked-modules';
import '@/test/native/support/native-netinfo';
import '@/test/native/support/native-sqlite';
import '@/test/native/support/native-viro';
import '@/test/native/support/native-xhr';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      scheme: 'mastline',
      version: '1.0.0',
      extra: { serverUrl: 'https://mastline.example.com', hasGoogleMapsKey: true },
    },
  },
}));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomBytesAsync: async (byteCount) => randomBytes(byteCount) };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

async function mockGrantPermission() {
  return jest.requireActual('@/test/native/support/permission-responses').GRANTED;
}

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: { getCameraPermissionsAsync: mockGrantPermission },
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: mockGrantPermission,
  hasServicesEnabledAsync: async () => true,
}));

jest.mock('expo-sensors', () => ({
  DeviceMotion: Object.assign(jest.requireActual('expo-sensors').DeviceMotion, {
    getPermissionsAsync: mockGrantPermission,
    isAvailableAsync: async () => true,
  }),
}));
