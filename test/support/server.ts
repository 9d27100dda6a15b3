import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';
import { createServerEnvironment } from '@/test/support/server-environment';

/** The real server in this process, on a free port and a database of its own. */
export async function startTestServer(variables: Record<string, string> = {}) {
  const environment = await createServerEnvironment();
  const server = await startServer(readSettings({ ...environment.variables, ...variables }));
  return {
    ...environment,
    url: server.url,
    async stop() {
      await server.stop();
      await environment.dispose();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
