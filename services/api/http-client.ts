import axios, { type AxiosInstance } from 'axios';
import { ApiError } from '@/services/api/api-error';
import type { DeviceServices } from '@/services/device/device-services';

const DEFAULT_TIMEOUT_MS = 60_000;

export type HttpDevice = Pick<DeviceServices, 'network' | 'system'>;

function toApiError(error: unknown): unknown {
  if (!axios.isAxiosError(error)) {
    return error;
  }
  const { message, response } = error;
  return new ApiError(message, response && { status: response.status, body: response.data });
}

/** A client of our server that rejects with `ApiError`. `signal` aborts all of its requests. */
export function createHttpClient(device: HttpDevice, signal?: AbortSignal): AxiosInstance {
  const client = axios.create({
    baseURL: device.system.serverUrl,
    // Paths from the server, such as `remoteUrl`, must not take the token to another host.
    allowAbsoluteUrls: false,
    adapter: device.network.httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    signal,
  });
  client.interceptors.response.use(undefined, (error) => Promise.reject(toApiError(error)));
  return client;
}
