import { startCluster } from '@/test/simulation/cluster';
import { runEpisode, type EpisodeOptions } from '@/test/simulation/episode';

const cluster = startCluster();

process.on('message', async (options: EpisodeOptions) => {
  try {
    process.send({ episode: await runEpisode(await cluster, options) });
  } catch (error) {
    console.error(`seed ${options.seed}:`, error);
    process.send({ episode: null });
  }
});
process.on('disconnect', async () => {
  await (await cluster).stop();
  // An interrupted episode would retry its sign-ins forever.
  process.exit();
});
