import {once} from 'node:events';
import cors from 'cors';
import express from 'express';
import type {Dependencies} from '../../functions/dependencies';
import type {DevAddresses} from '../addresses';
import {seedAccounts} from '../seed/seedAccounts';
import {seedCommunity} from '../seed/seedCommunity';
import {createAccountDevRouter} from './accounts/accountDevRouter';
import {createFeedDevRouter, startPolling} from './feeds/feedDevRouter';
import {createPushDevRouter} from './push/pushDevRouter';

/** Serves the stand-ins for outside services, and resolves once the emulators hold seed data. */
export async function startDevServer(
  dependencies: Dependencies,
  addresses: DevAddresses,
): Promise<void> {
  const server = express()
    .use(cors())
    .use(await createFeedDevRouter(dependencies, addresses))
    .use(await createAccountDevRouter(dependencies, addresses))
    .use(createPushDevRouter())
    .listen(Number(new URL(addresses.devServerUrl).port), addresses.host);
  await once(server, 'listening');
  // In sequence: the emulator aborts a transaction that waits behind the poller's bulk writes.
  await seedAccounts(dependencies);
  await seedCommunity(dependencies);
  await startPolling(dependencies);
}
