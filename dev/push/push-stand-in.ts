import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type {
  ExpoPushErrorReceipt,
  ExpoPushMessage,
  ExpoPushReceipt,
  ExpoPushTicket,
} from 'expo-server-sdk';

const MAX_BATCH_SIZE = 100;

type ErrorCode = NonNullable<ExpoPushErrorReceipt['details']>['error'];

type PushStandIn = {
  /** The value for `EXPO_BASE_URL`. */
  readonly url: string;
  /** The messages that got an `ok` ticket. */
  readonly messages: readonly ExpoPushMessage[];
  /** The number of messages in each send request. */
  readonly batchSizes: readonly number[];
  /** By push token: the error to report in its tickets, or in its receipts. */
  readonly ticketErrors: Map<string, ErrorCode>;
  readonly receiptErrors: Map<string, ErrorCode>;
  /** Expo refuses a batch that mixes one of these with other tokens. */
  readonly otherProjectTokens: Set<string>;
  stop(): Promise<void>;
  /** Listens on the same port again after `stop`. */
  restart(): Promise<void>;
};

type StandInOptions = {
  readonly port?: number;
  readonly onMessage?: (message: ExpoPushMessage) => void;
};

function buildError(expoPushToken: string, error: ErrorCode): ExpoPushErrorReceipt {
  return {
    status: 'error',
    message: `"${expoPushToken}": ${error}`,
    details: { error, expoPushToken },
  };
}

/** The two endpoints of Expo's push service that expo-server-sdk calls, built from the SDK's types. */
export async function startPushStandIn({
  port = 0,
  onMessage,
}: StandInOptions = {}): Promise<PushStandIn> {
  const messages: ExpoPushMessage[] = [];
  const batchSizes: number[] = [];
  const ticketErrors = new Map<string, ErrorCode>();
  const receiptErrors = new Map<string, ErrorCode>();
  const otherProjectTokens = new Set<string>();
  const receipts = new Map<string, ExpoPushReceipt>();

  function acceptMessage(message: ExpoPushMessage): ExpoPushTicket {
    const token = String(message.to);
    if (ticketErrors.has(token)) {
      return buildError(token, ticketErrors.get(token));
    }
    const id = randomUUID();
    receipts.set(
      id,
      receiptErrors.has(token) ? buildError(token, receiptErrors.get(token)) : { status: 'ok' },
    );
    messages.push(message);
    onMessage?.(message);
    return { status: 'ok', id };
  }

  async function handleRequest(request: IncomingMessage): Promise<unknown> {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const body = await json(isCompressed ? request.pipe(createGunzip()) : request);
    if (request.url === '/--/api/v2/push/getReceipts') {
      return Object.fromEntries(
        (body as { ids: string[] }).ids.map((id) => [id, receipts.get(id)]),
      );
    }
    if (
      request.url !== '/--/api/v2/push/send' ||
      !Array.isArray(body) ||
      body.length > MAX_BATCH_SIZE
    ) {
      throw new Error(`Expected at most ${MAX_BATCH_SIZE} messages at /--/api/v2/push/send.`);
    }
    if (new Set(body.map(({ to }) => otherProjectTokens.has(to))).size > 1) {
      throw new Error('All messages in a request must be for the same project.');
    }
    batchSizes.push(body.length);
    return body.map(acceptMessage);
  }

  const server = createServer((request, response) => {
    const sendJson = (statusCode: number, body: object): void => {
      response
        .writeHead(statusCode, { 'content-type': 'application/json' })
        .end(JSON.stringify(body));
    };
    handleRequest(request).then(
      (data) => sendJson(200, { data }),
      ({ message }: Error) => sendJson(400, { errors: [{ code: 'VALIDATION_ERROR', message }] }),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return {
    url: `http://127.0.0.1:${boundPort}`,
    messages,
    batchSizes,
    ticketErrors,
    receiptErrors,
    otherProjectTokens,
    stop: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
    async restart() {
      await once(server.listen(boundPort, '127.0.0.1'), 'listening');
    },
  };
}
