import { NativeModules } from 'react-native';

/** Viro's native modules. Its JavaScript runs unchanged on them. */
export const viroModules = {
  VRTARUtils: { isARSupported: jest.fn((callback) => callback(null, { isARSupported: true })) },
  VRTARSceneNavigatorModule: {
    isARSupportedOnDevice: jest.fn((callback) => callback('SUPPORTED')),
    unproject: jest.fn(),
    cleanup: jest.fn(),
  },
  VRTARSceneModule: { performARHitTestWithPoint: jest.fn() },
  VRTMaterialManager: { setJSMaterials: jest.fn() },
  VRTAnimationManager: { setJSAnimations: jest.fn() },
};

Object.assign(NativeModules, viroModules);
