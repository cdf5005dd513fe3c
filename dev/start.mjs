// Starts Metro for phones and the preview, builds the preview bundle and prints its address.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const POLL_INTERVAL_MS = 500;

const require = createRequire(import.meta.url);
const cliPath = path.join(path.dirname(require.resolve('react-native/package.json')), 'cli.js');
const args = process.argv.slice(2);
const { port = '8081' } = parseArgs({
  options: { port: { type: 'string' } },
  strict: false,
}).values;
const origin = `http://localhost:${port}`;

const metro = spawn(
  process.execPath,
  [cliPath, 'start', '--config', require.resolve('./metro.config.js'), ...args],
  { stdio: 'inherit' },
);
metro.on('exit', exitCode => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => metro.kill(signal));
}

async function fetchWhenListening(url) {
  for (;;) {
    try {
      return await fetch(url);
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

console.log(`Building the preview for ${origin}/preview. The first build takes about a minute.`);
const response = await fetchWhenListening(`${origin}/dev/index.bundle?platform=web`);
await response.arrayBuffer();
console.log(
  response.ok
    ? `Preview ready: ${origin}/preview (with sample data: ${origin}/preview?scenario=sample)`
    : `The preview build failed with HTTP status ${response.status}.`,
);
