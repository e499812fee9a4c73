import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import axios from 'axios';
import {readDevAddresses} from '../../dev/addresses';
import {createDevDependencies} from '../../dev/functions/createDevDependencies';
import {createApi} from '../../functions/createApi';
import type {Dependencies} from '../../functions/dependencies';
import {createLogin} from './testUsers';

async function loadRules(projectId: string) {
  await axios.put(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:securityRules`,
    {
      rules: {files: [{content: readFileSync('firestore.rules', 'utf8')}]},
    },
  );
}

/** Serves the API in this process, on an empty Firestore project of the running emulator. */
export async function startTestBackend(overrides: Partial<Dependencies> = {}) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const addresses = {
    ...readDevAddresses(process.env),
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  };
  const logs: {level: string; message: string; details?: object}[] = [];
  const createLogFunction = level => (message, details) =>
    void logs.push({level, message, details});
  const logger = {
    info: createLogFunction('info'),
    warn: createLogFunction('warn'),
    error: createLogFunction('error'),
  };
  const dependencies = {...createDevDependencies(addresses), logger, ...overrides};
  server.on('request', createApi(dependencies));
  await loadRules(addresses.projectId);

  /** Returns an HTTP client that resolves for every status. */
  function createClient(idToken?: string) {
    const headers = idToken ? {Authorization: `Bearer ${idToken}`} : {};
    return axios.create({baseURL: addresses.apiUrl, headers, validateStatus: null});
  }

  async function createUser() {
    const {userId, email, idToken} = await createLogin(null);
    return {userId, email, idToken, client: createClient(idToken)};
  }

  async function stop() {
    server.close().closeAllConnections();
    await dependencies.firestore.terminate();
  }

  return {addresses, dependencies, logs, guest: createClient(), createClient, createUser, stop};
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
