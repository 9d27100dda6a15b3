import { createAccessTokens } from '@/server/auth/access-tokens';
import { buildApp } from '@/server/app';
import { openDatabase } from '@/server/database/connection';
import { migrateDatabase } from '@/server/database/migrate';
import { MediaStore } from '@/server/photos/media-store';
import { startQueue } from '@/server/queue/start-queue';
import type { Settings } from '@/server/settings';

type RunningServer = {
  readonly url: string;
  /** Finishes the requests and jobs in flight, then closes every connection. */
  stop(): Promise<void>;
};

export async function startServer(settings: Settings): Promise<RunningServer> {
  const media = await MediaStore.open(settings.MEDIA_DIR);
  await migrateDatabase(settings.DATABASE_URL);
  const database = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const accessTokens = await createAccessTokens(settings.TOKEN_SECRET);
  const context = { settings, database, media, accessTokens };
  const app = buildApp(context);
  const queue = startQueue(context, app.log);
  app.addHook('onClose', async () => {
    await Promise.all([queue.stop(), database.$client.end()]);
  });
  try {
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, stop: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
