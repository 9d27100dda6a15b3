import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

export function emitConnectionState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}
