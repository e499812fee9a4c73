import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {quote} from 'shell-quote';
import {buildFunctions} from '../../scripts/build/buildFunctions';
import {buildViewer} from '../../scripts/build/buildViewer';
import {DEV_PROJECT_ID} from '../addresses';
import {EMULATOR_ENVIRONMENT} from './emulatorEnvironment';

/** Runs a shell command, with any further arguments, between the start and stop of the backend. */
async function main(): Promise<void> {
  const [command, ...commandArguments] = process.argv.slice(2);
  await Promise.all([buildFunctions('dev/functions/index.ts'), buildViewer('dev/viewer')]);
  const emulators = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      '--log-verbosity=QUIET',
      'tsx dev/scripts/runWithDevServer.ts',
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        ...EMULATOR_ENVIRONMENT,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        BACKEND_COMMAND: `${command} ${quote(commandArguments)}`,
      },
    },
  );
  // Ctrl-C reaches the whole process group; wait for the emulators to stop.
  process.on('SIGINT', () => {});
  [process.exitCode] = await once(emulators, 'exit');
}

void main();
