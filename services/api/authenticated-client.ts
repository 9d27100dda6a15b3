import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import type { LoginResponse } from '@/domain/sync/protocol';
import { ApiError } from '@/services/api/api-error';
import { requestTokens } from '@/services/api/auth-api';
import { createHttpClient, type HttpDevice } from '@/services/api/http-client';

export type Tokens = Pick<LoginResponse, 'accessToken' | 'refreshToken'>;
export type SignOutReason = 'expired' | 'not_authorized';

type AuthenticatedClientOptions = {
  readonly device: HttpDevice;
  readonly signal: AbortSignal;
  readonly tokens: Tokens;
  readonly saveTokens: (tokens: Tokens) => Promise<void>;
  readonly onRefused: (reason: SignOutReason) => void;
};

type AuthenticatedClient = {
  readonly api: AxiosInstance;
  readonly requestAccessToken: () => Promise<string>;
};

/** A proxy or a captive portal may also answer 401 or 403, but without our error body. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== null &&
    (error.status === 401 || error.status === 403)
  );
}

/** A client that sends the bearer token. On 401 it runs one refresh for all waiting requests. */
export function createAuthenticatedClient(
  options: AuthenticatedClientOptions,
): AuthenticatedClient {
  const { device, signal, saveTokens, onRefused } = options;
  const publicApi = createHttpClient(device, signal);
  let { tokens } = options;
  let activeRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    try {
      const { refreshToken } = tokens;
      const nextTokens = await requestTokens(publicApi, '/auth/refresh', { refreshToken });
      // Using the new tokens invalidates the stored ones, so they are saved first.
      await saveTokens(nextTokens);
      tokens = nextTokens;
    } catch (error) {
      if (isRefusal(error)) {
        onRefused(error.status === 403 ? 'not_authorized' : 'expired');
      }
      throw error;
    } finally {
      activeRefresh = null;
    }
  }

  const shareRefresh = (): Promise<void> => (activeRefresh ??= refreshTokens());

  const sendWithToken: AxiosAdapter = (config) => {
    config.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    return device.network.httpAdapter(config);
  };

  const httpAdapter: AxiosAdapter = async (config) => {
    const usedTokens = tokens;
    try {
      return await sendWithToken(config);
    } catch (error) {
      if (!axios.isAxiosError(error) || error.response?.status !== 401) {
        throw error;
      }
      if (tokens === usedTokens) {
        await shareRefresh();
      }
      return sendWithToken(config);
    }
  };

  const client = createHttpClient(
    { ...device, network: { ...device.network, httpAdapter } },
    signal,
  );
  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (error instanceof ApiError && error.code === 'not_authorized') {
      // Only the refresh signs a user out.
      await shareRefresh();
    }
    throw error;
  });

  async function requestAccessToken(): Promise<string> {
    await shareRefresh();
    return tokens.accessToken;
  }

  return { api: client, requestAccessToken };
}
