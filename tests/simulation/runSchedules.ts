/** Usage: npm run simulate -- [--from 1] [--to 1000] [--shard 1/1]. Each shard starts its own server. */
import { parseArgs } from 'node:util';
import { RealServer } from '../support/RealServer';
import { runSchedule } from './Simulation';

const PROGRESS_INTERVAL = 25;

function parseSeeds(): number[] {
  const { values } = parseArgs({
    options: {
      from: { type: 'string', default: '1' },
      to: { type: 'string', default: '1000' },
      shard: { type: 'string', default: '1/1' },
    },
  });
  const [shardNumber = NaN, shardCount = NaN] = values.shard.split('/').map(Number);
  const firstSeed = Number(values.from);
  const seeds = Array.from({ length: Number(values.to) - firstSeed + 1 }, (_, index) => firstSeed + index);
  const shardSeeds = seeds.filter((_, index) => index % shardCount === shardNumber - 1);
  if (shardSeeds.length === 0) {
    throw new Error(`--from ${values.from} --to ${values.to} --shard ${values.shard} selects no seed`);
  }
  return shardSeeds;
}

async function runSchedules(seeds: number[]): Promise<void> {
  const server = await RealServer.start();
  let failureCount = 0;
  for (const [index, seed] of seeds.entries()) {
    await runSchedule(server, seed).catch((error: unknown) => {
      failureCount += 1;
      console.error(`Seed ${seed} failed: ${String(error)}`);
    });
    if ((index + 1) % PROGRESS_INTERVAL === 0 || index + 1 === seeds.length) {
      console.log(`${index + 1} of ${seeds.length} schedules run, ${failureCount} failed`);
    }
  }
  await server.stop();
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void runSchedules(parseSeeds());
