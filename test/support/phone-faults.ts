import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

type Request = InternalAxiosRequestConfig;

/** Resolves or rejects as an axios adapter does for this status. */
export async function buildReply(config: Request, status: number, data: unknown) {
  const response: AxiosResponse = { status, statusText: '', headers: {}, config, data };
  if (status >= 300) {
    throw new AxiosError(
      `Request failed with status code ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  }
  return response;
}

function rejectWithTimeout(config: Request): Promise<never> {
  return Promise.reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config));
}

/** Ways in which one request can go wrong between the phone and `send`, the working transport. */
export const NETWORK_FAULTS = {
  timeout: (config) => rejectWithTimeout(config),
  lostReply: (config, send) => send(config).finally(() => rejectWithTimeout(config)),
  repeatedRequest: async (config, send) =>
    (await Promise.all([send(config), send(config).catch(() => null)]))[0],
  serverError: (config) => buildReply(config, 503, { error: 'unavailable', message: 'Try again.' }),
  /** The server has handled the request, but a proxy reports an error. */
  gatewayError: (config, send) =>
    send(config).finally(() => buildReply(config, 502, '<html>Bad Gateway</html>')),
  captivePortal: (config) => buildReply(config, 200, '<html>Sign in to the hotel Wi-Fi</html>'),
  blockingPortal: (config) => buildReply(config, 403, '<html>Access denied</html>'),
} satisfies Record<string, (config: Request, send: AxiosAdapter) => Promise<AxiosResponse>>;

export type NetworkFault = keyof typeof NETWORK_FAULTS;
