import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { getDatabaseUrl, getPostgresUrl } from '@/dev/database-url';
import { startSmtpSink } from '@/dev/mail/smtp-sink';
import { startPushStandIn } from '@/dev/push/push-stand-in';
import { openDatabase } from '@/server/database/connection';

/** Runs a statement outside any test database. */
async function queryPostgres(statement: string) {
  const client = new Client({ connectionString: getPostgresUrl() });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database with a random name. */
async function createTestDatabase() {
  const name = `mastline_test_${randomBytes(8).toString('hex')}`;
  await queryPostgres(`create database ${name}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => queryPostgres(`drop database ${name} with (force)`),
  };
}

/** All that a server needs: an empty database, a media directory, an SMTP sink and a push stand-in. */
export async function createServerEnvironment() {
  const [testDatabase, mediaDirectory, mail, push] = await Promise.all([
    createTestDatabase(),
    mkdtemp(path.join(tmpdir(), 'mastline-media-')),
    startSmtpSink(),
    startPushStandIn(),
  ]);
  const database = openDatabase(testDatabase.url, 2);
  return {
    variables: {
      DATABASE_URL: testDatabase.url,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIR: mediaDirectory,
      SMTP_URL: mail.url,
      MAIL_FROM: 'Mastline <mastline@example.com>',
      EXPO_BASE_URL: push.url,
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_POOL_SIZE: '4',
      LOG_LEVEL: 'error',
    },
    databaseName: testDatabase.name,
    database,
    mediaDirectory,
    mail,
    push,
    queryRows: async (text: string, values: unknown[] = []) =>
      (await database.$client.query(text, values)).rows,
    async dispose() {
      await Promise.all([database.$client.end(), mail.stop(), push.stop()]);
      await Promise.all([
        testDatabase.drop(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
export type ServerEnvironment = Awaited<ReturnType<typeof createServerEnvironment>>;
