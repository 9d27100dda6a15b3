import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { groupBy } from '@/domain/group-by';
import type { Violation } from '@/test/simulation/violation';

/** Each worker opens up to 10 PostgreSQL connections. */
const MAX_DEFAULT_WORKER_COUNT = 4;
const OPERATIONS_PER_FAULT = 10;

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    operations: { type: 'string', default: '100000' },
    workers: {
      type: 'string',
      default: String(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
    },
  },
});
const minOperationCount = Number(options.operations);
const operations: string[] = [];
const faults: string[] = [];
const results: string[] = [];
const violations: Violation[] = [];
let nextSeed = Number(options.seed);
let hasEpisodeThrown = false;

function isComplete() {
  return (
    operations.length >= minOperationCount &&
    faults.length >= minOperationCount / OPERATIONS_PER_FAULT
  );
}

async function runWorker() {
  const worker = fork(join(__dirname, 'soak-worker.ts'));
  while (!isComplete() && !hasEpisodeThrown) {
    const seed = nextSeed++;
    worker.send(seed);
    const [{ episode }] = await once(worker, 'message');
    hasEpisodeThrown ||= episode === null;
    if (episode) {
      operations.push(...episode.operationNames);
      faults.push(...episode.faultNames);
      results.push(...episode.resultNames);
      violations.push(...episode.violations);
      console.log(
        `seed ${seed}: ${operations.length} operations and ${faults.length} faults so far`,
      );
      episode.violations.forEach((violation) => console.error(JSON.stringify(violation)));
    }
  }
  worker.disconnect();
}

function formatCounts(names: readonly string[]) {
  return [...groupBy(names.toSorted(), (name) => name)]
    .map(([name, { length }]) => `${name} ${length}`)
    .join(', ');
}

function printReport() {
  const lostCount = violations.filter(({ kind }) => kind === 'lost').length;
  console.log(`\nOperations: ${formatCounts(operations)}`);
  console.log(`\nFaults: ${formatCounts(faults)}`);
  console.log(`\nPush results: ${formatCounts(results)}`);
  console.log(
    `\n${operations.length} operations, ${faults.length} faults, ${lostCount} lost, ` +
      `${violations.length - lostCount} other violations, ${Math.round(process.uptime())} s`,
  );
  process.exitCode = violations.length > 0 || hasEpisodeThrown ? 1 : 0;
}

// A worker that dies never replies, and the process then exits without a report.
process.exitCode = 1;
const workerCount = Number(options.workers);
void Promise.all(Array.from({ length: workerCount }, runWorker)).then(printReport);
