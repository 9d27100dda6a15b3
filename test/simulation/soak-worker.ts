import { startCluster } from '@/test/simulation/cluster';
import { runEpisode } from '@/test/simulation/episode';
import { generateScripts } from '@/test/simulation/script';

const STEP_COUNT = 800;

const cluster = startCluster();

process.on('message', async (seed: number) => {
  try {
    process.send({ episode: await runEpisode(await cluster, generateScripts(seed, STEP_COUNT)) });
  } catch (error) {
    console.error(`seed ${seed}:`, error);
    process.send({ episode: null });
  }
});
process.on('disconnect', async () => {
  await (await cluster).stop();
  // An interrupted episode would retry its sign-ins forever.
  process.exit();
});
