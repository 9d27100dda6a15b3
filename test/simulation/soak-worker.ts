import { startCluster } from '@/test/simulation/cluster';
import { runEpisode } from '@/test/simulation/episode';
import { generateScripts } from '@/test/simulation/script';

const STEP_COUNT = 800;

const cluster = startCluster();

process.on('message', async (seed: number) => {
  const episode = await runEpisode(await cluster, generateScripts(seed, STEP_COUNT)).catch(
    (error) => {
      console.error(`seed ${seed}:`, error);
      return null;
    },
  );
  // Sending on a closed channel would end the process before it drops its database.
  if (process.connected) {
    process.send({ episode });
  }
});
process.on('disconnect', async () => {
  await (await cluster).stop();
  // An interrupted episode would retry its sign-ins forever.
  process.exit();
});
