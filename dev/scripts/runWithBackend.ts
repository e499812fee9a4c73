import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {quote} from 'shell-quote';
import {buildFunctions} from '../../scripts/build/buildFunctions';
import {buildViewer} from '../../scripts/build/buildViewer';
import firebaseConfig from '../../firebase.json';
import {
  AUTH_EMULATOR_PORT,
  DEV_PROJECT_ID,
  FIRESTORE_EMULATOR_PORT,
  FUNCTIONS_EMULATOR_PORT,
  readDevAddresses,
} from '../addresses';

// The CLI takes its project root from the directory of this file.
const CONFIG_PATH = 'firebase.local.json';

async function writeEmulatorConfig(host: string): Promise<void> {
  const emulators = {
    auth: {host, port: AUTH_EMULATOR_PORT},
    firestore: {host, port: FIRESTORE_EMULATOR_PORT},
    functions: {host, port: FUNCTIONS_EMULATOR_PORT},
  };
  await writeFile(
    CONFIG_PATH,
    JSON.stringify({...firebaseConfig, emulators: {...firebaseConfig.emulators, ...emulators}}),
  );
}

/** Runs a shell command, with any further arguments, between the start and stop of the backend. */
async function main(): Promise<void> {
  const [command, ...commandArguments] = process.argv.slice(2);
  await writeEmulatorConfig(readDevAddresses(process.env).host);
  await Promise.all([buildFunctions('dev/functions/index.ts'), buildViewer('dev/viewer')]);
  const emulators = spawn(
    'firebase',
    [
      'emulators:exec',
      `--config=${CONFIG_PATH}`,
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      '--log-verbosity=QUIET',
      'tsx dev/scripts/runWithDevServer.ts',
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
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
