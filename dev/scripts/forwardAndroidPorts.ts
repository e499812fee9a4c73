import {execFileSync} from 'node:child_process';
import {AUTH_EMULATOR_PORT, FIRESTORE_EMULATOR_PORT, readDevAddresses} from '../addresses';

const {apiUrl, devServerUrl} = readDevAddresses(process.env);
const ports = [
  AUTH_EMULATOR_PORT,
  FIRESTORE_EMULATOR_PORT,
  new URL(apiUrl).port,
  new URL(devServerUrl).port,
];

// Makes the local backend reachable on the connected phone's own loopback address.
for (const port of ports) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {stdio: 'inherit'});
}
