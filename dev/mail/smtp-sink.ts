import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

type ReceivedMail = {
  readonly to: readonly string[];
  readonly subject: string;
  readonly text: string;
};

export type SmtpSink = {
  /** The value for `SMTP_URL`. */
  readonly url: string;
  readonly messages: readonly ReceivedMail[];
  stop(): Promise<void>;
  /** Listens on the same port again after `stop`. */
  restart(): Promise<void>;
};

type SinkOptions = { readonly port?: number; readonly onMessage?: (mail: ReceivedMail) => void };

async function listen(port: number, onMessage: (mail: ReceivedMail) => void): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => onMessage({ to, subject, text }))
        .then(() => callback(), callback);
    },
  });
  // A sender that is killed in mid-message resets its connection.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}

/** An SMTP server on loopback that keeps every message and delivers none. */
export async function startSmtpSink({ port = 0, onMessage }: SinkOptions = {}): Promise<SmtpSink> {
  const messages: ReceivedMail[] = [];
  const storeMessage = (mail: ReceivedMail): void => {
    messages.push(mail);
    onMessage?.(mail);
  };
  let server = await listen(port, storeMessage);
  const boundPort = (server.server.address() as AddressInfo).port;
  return {
    url: `smtp://127.0.0.1:${boundPort}`,
    messages,
    stop: () => new Promise((resolve) => server.close(() => resolve())),
    async restart() {
      server = await listen(boundPort, storeMessage);
    },
  };
}
