// Usage: npm run test:faults -- [seed]
import { spawnSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createRequire } from 'node:module';

const SEQUENCE_COUNT = 10_000;

const seed = process.argv[2] ?? String(randomInt(2 ** 31));
if (!/^-?\d+$/.test(seed)) {
  console.error(`seed must be an integer, received ${seed}`);
  process.exit(2);
}

console.log(`Running ${SEQUENCE_COUNT} fault sequences with seed ${seed}`);
const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
const { status } = spawnSync(
  process.execPath,
  [jestPath, 'test/faults', '--selectProjects', 'logic', '--runInBand'],
  {
    stdio: 'inherit',
    env: { ...process.env, FAULT_SEED: seed, FAULT_SEQUENCE_COUNT: String(SEQUENCE_COUNT) },
  },
);
process.exit(status ?? 1);
