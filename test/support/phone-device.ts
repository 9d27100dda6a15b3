import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { AxiosAdapter } from 'axios';
import axios, { AxiosError } from 'axios';
import type { SessionDevice } from '@/services/session/session';
import { createNodeDatabaseService, type OpenConnection } from '@/test/support/phone-database';
import { createNodeFileService, createNodeImageService } from '@/test/support/phone-files';

export type Backend = { readonly url: string; readonly httpAdapter?: AxiosAdapter };

/** Device services in Node, with controls for the network, the clock and the app's state. */
export function createNodeDevice(
  directory: string,
  backend: Backend,
  openConnection?: OpenConnection,
) {
  const httpAdapter = backend.httpAdapter ?? axios.getAdapter('http');
  const events = new EventEmitter();
  const secureItems = new Map<string, string>();
  let isOnline = true;
  let clockErrorMs = 0;

  function watchEvent<Value>(name: string, listener: (value: Value) => void) {
    events.on(name, listener);
    return () => void events.off(name, listener);
  }

  const services: SessionDevice = {
    database: createNodeDatabaseService(directory, openConnection),
    files: createNodeFileService(directory),
    images: createNodeImageService(directory),
    network: {
      httpAdapter: (config) =>
        isOnline
          ? httpAdapter(config)
          : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
      watchReachability(listener) {
        listener(isOnline);
        return watchEvent('reachability', listener);
      },
      refreshReachability: async () => undefined,
    },
    push: {
      requestToken: async () => null,
      watchReceived: (listener) => watchEvent('pushReceived', listener),
      watchTapped: (listener) => watchEvent('pushTapped', listener),
    },
    random: { createId: randomUUID, getRandomBytes: async (byteCount) => randomBytes(byteCount) },
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
    system: {
      serverUrl: backend.url,
      appVersion: '1.0.0',
      getTimeMs: () => Date.now() + clockErrorMs,
      watchForeground: (listener) => watchEvent('foreground', listener),
      openSettings: async () => undefined,
    },
  };

  return {
    services,
    secureItems,
    setOnline(isNowOnline: boolean) {
      isOnline = isNowOnline;
      events.emit('reachability', isOnline);
    },
    setClockError(errorMs: number) {
      clockErrorMs = errorMs;
    },
    setForeground: (isForeground: boolean) => events.emit('foreground', isForeground),
    receivePush: () => events.emit('pushReceived', {}),
  };
}
