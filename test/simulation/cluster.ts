import { createServerEnvironment } from '@/test/support/server-environment';
import { startServerProcess } from '@/test/support/server-process';

/** Two real server processes on one database and one media directory. */
export async function startCluster() {
  const environment = await createServerEnvironment();
  const servers = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);
  return {
    environment,
    servers,
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await environment.dispose();
    },
  };
}
export type Cluster = Awaited<ReturnType<typeof startCluster>>;
