import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort, { portNumbers } from 'get-port';
import { startSmtpSink } from '@/dev/mail/smtp-sink';
import { startPushStandIn } from '@/dev/push/push-stand-in';
import { DATA_DIRECTORY, prepareDevDatabase } from '@/dev/scripts/dev-database';
import { spawnExpo } from '@/dev/scripts/expo-process';
import { SEED_ACCOUNTS, SEED_PASSWORD } from '@/dev/seed/accounts';
import { seedOrg } from '@/dev/seed/seed-org';
import { exitWithError } from '@/server/exit-with-error';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';

const POLL_INTERVAL_MS = 500;

/** Returns the server's address. */
async function startBackend(): Promise<string> {
  const database = await prepareDevDatabase();
  const mail = await startSmtpSink({
    onMessage: ({ to, subject, text }) =>
      console.log(`\nMail to ${to.join(', ')}: ${subject}\n${text}`),
  });
  const push = await startPushStandIn({
    onMessage: ({ title, body }) => console.log(`Push: ${title}: ${body}`),
  });
  const server = await startServer(
    readSettings({
      DATABASE_URL: database.url,
      TOKEN_SECRET: 'mastline-development-token-secret',
      MEDIA_DIR: path.join(DATA_DIRECTORY, 'media'),
      SMTP_URL: mail.url,
      MAIL_FROM: 'Mastline <mastline@example.com>',
      EXPO_BASE_URL: push.url,
      HOST: process.env.HOST,
      PORT: process.env.PORT ?? String(await getPort({ port: portNumbers(3000, 3020) })),
      LOG_LEVEL: 'warn',
    }),
  );
  if (!database.isSeeded) {
    console.log('Creating the sample org…');
    await seedOrg(server.url, database.url);
    database.markSeeded();
  }
  return server.url;
}

/** Returns the port on which Metro serves the dev entry. */
async function startWebApp(serverUrl: string): Promise<number> {
  const port = await getPort({ port: portNumbers(8081, 8100) });
  const expo = spawnExpo(['start', '--web', '--port', String(port)], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => expo.kill());
  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
  return port;
}

async function startDevelopment(): Promise<void> {
  const serverUrl = await startBackend();
  const port = await startWebApp(serverUrl);
  const logins = Object.values(SEED_ACCOUNTS).map(
    ({ email, name }) => `  ${email.padEnd(28)}${name}`,
  );
  console.log(`
Mastline is running. Each address is a separate phone; the first load takes about half a minute.

  http://localhost:${port}
  http://127.0.0.1:${port}

Logins, all with the password ${SEED_PASSWORD}

${logins.join('\n')}

The API is at ${serverUrl}. Mail and push messages print here. Ctrl-C stops everything.
`);
}

process.on('SIGINT', () => process.exit(0));
process.on('SIGTERM', () => process.exit(0));
startDevelopment().catch(exitWithError);
