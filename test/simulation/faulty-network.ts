import { setTimeout } from 'node:timers/promises';
import axios, { type AxiosAdapter } from 'axios';
import { SignJWT, decodeJwt } from 'jose';
import type { Cluster } from '@/test/simulation/cluster';
import type { Ledger } from '@/test/simulation/ledger';
import { NETWORK_FAULTS } from '@/test/support/phone-faults';

const DELAY_MS = 60;

export const REQUEST_FAULT_NAMES = [
  ...Object.keys(NETWORK_FAULTS),
  'delayedRequest',
  'delayedReply',
];

/** One phone's path to the cluster. Requests alternate between the servers. */
export class FaultyNetwork {
  /** Counts conflicts too, since they add history. */
  acceptedItemCount = 0;
  /** One entry for each coming request: the name of its fault, or null for none. */
  private plannedFaults: (string | null)[] = [];
  private readonly activeRequests = new Set<Promise<unknown>>();
  private readonly sendHttp = axios.getAdapter('http');
  private readonly expiredHeaders = new Map<unknown, string>();
  private requestCount = 0;

  private readonly faults = {
    ...NETWORK_FAULTS,
    /** The request times out on the phone, and reaches the server after later ones. */
    delayedRequest: (config, send) => {
      this.trackRequest(setTimeout(DELAY_MS).then(() => send(config)));
      return NETWORK_FAULTS.timeout(config);
    },
    delayedReply: (config, send) => send(config).finally(() => setTimeout(DELAY_MS)),
  };

  constructor(
    private readonly cluster: Cluster,
    private readonly ledger: Ledger,
    private readonly phoneIndex: number,
  ) {}

  readonly httpAdapter: AxiosAdapter = (config) => {
    const faultName = this.plannedFaults.shift();
    if (!faultName) {
      return this.sendRequest(config);
    }
    this.ledger.faultNames.push(faultName);
    return this.faults[faultName](config, this.sendRequest);
  };

  planFault(faultName: string, precedingRequestCount: number) {
    this.plannedFaults.push(...Array(precedingRequestCount).fill(null), faultName);
  }

  /** From now on the servers receive `accessToken` with an expiry time that has passed. */
  async expireToken(accessToken: string) {
    const expiredToken = await new SignJWT(decodeJwt(accessToken))
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime('1 minute ago')
      .sign(Buffer.from(this.cluster.environment.variables.TOKEN_SECRET));
    this.expiredHeaders.set(`Bearer ${accessToken}`, `Bearer ${expiredToken}`);
  }

  async heal() {
    this.plannedFaults = [];
    await Promise.all(this.activeRequests);
  }

  private trackRequest<Result>(request: Promise<Result>) {
    const settled = request.catch(() => null).then(() => this.activeRequests.delete(settled));
    this.activeRequests.add(settled);
    return request;
  }

  private readonly sendRequest: AxiosAdapter = async (config) => {
    const { servers } = this.cluster;
    this.requestCount += 1;
    const { url: baseURL } = servers[this.requestCount % servers.length];
    const expiredHeader = this.expiredHeaders.get(config.headers.Authorization);
    const headers = config.headers.concat(expiredHeader && { Authorization: expiredHeader });
    // Without `signal`, the ledger also gets the results of a request that the phone aborted.
    const response = await this.trackRequest(
      this.sendHttp({ ...config, baseURL, headers, signal: undefined }),
    );
    if (config.url === '/sync/push') {
      const { results } = JSON.parse(response.data);
      for (const [index, item] of JSON.parse(config.data).items.entries()) {
        this.ledger.exchanges.push({ phoneIndex: this.phoneIndex, item, result: results[index] });
      }
      this.acceptedItemCount += results.filter(({ status }) => status !== 'rejected').length;
    }
    return response;
  };
}
