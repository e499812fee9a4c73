import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readDevAddresses} from '../addresses';
import {createDevDependencies} from '../functions/createDevDependencies';
import {startDevServer} from '../server/startDevServer';

/** Runs inside the emulators: starts the dev server, then runs `BACKEND_COMMAND`. */
async function main(): Promise<void> {
  const addresses = readDevAddresses(process.env);
  // The emulator loads a function on its first request, which takes seconds.
  await Promise.all([
    fetch(addresses.apiUrl),
    startDevServer(createDevDependencies(addresses), addresses),
  ]);
  const [exitCode] = await once(
    spawn(process.env.BACKEND_COMMAND!, {shell: true, stdio: 'inherit'}),
    'exit',
  );
  process.exit(exitCode ?? 0);
}

void main();
