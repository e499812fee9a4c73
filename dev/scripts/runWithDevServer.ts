import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readDevAddresses} from '../addresses';
import {createDevDependencies} from '../functions/createDevDependencies';
import {startDevServer} from '../server/startDevServer';

// The emulator starts a process for each concurrent request. On a busy machine, a burst of cold
// starts takes longer than the app's request timeout.
const WARM_WORKER_COUNT = 8;

/** Runs inside the emulators: starts the dev server, then runs `BACKEND_COMMAND`. */
async function main(): Promise<void> {
  const addresses = readDevAddresses(process.env);
  await Promise.all([
    ...Array.from({length: WARM_WORKER_COUNT}, () => fetch(addresses.apiUrl)),
    startDevServer(createDevDependencies(addresses), addresses),
  ]);
  const [exitCode] = await once(
    spawn(process.env.BACKEND_COMMAND!, {shell: true, stdio: 'inherit'}),
    'exit',
  );
  process.exit(exitCode ?? 0);
}

void main();
