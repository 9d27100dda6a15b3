// First, because it compiles only the schemas that are defined after it.
import 'zod/compile';
import { exitWithError } from '@/server/exit-with-error';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';

async function runServer(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  // The listeners stay: npm forwards a signal that the process group has already received.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await server.stop();
}

runServer().catch(exitWithError);
