import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express from 'express';
import {terminate, type Firestore} from 'firebase/firestore';
import {getSyncEngine} from '@/features/sync/model/syncEngine';
import {createMediaFileRouter} from '../../dev/server/accounts/directoryObjectStore';
import {createFakePhone, type FakePhoneOptions} from './fakePhone';
import {startTestBackend} from './testBackend';
import {signInContainer, type Login} from './testUsers';

/** A test backend with a server for the media directory, and phones that sync with it. */
export async function startSyncBackend(...overrides: Parameters<typeof startTestBackend>) {
  const backend = await startTestBackend(...overrides);
  const mediaServer = express().use(createMediaFileRouter()).listen(0, '127.0.0.1');
  await once(mediaServer, 'listening');
  const devServerUrl = `http://127.0.0.1:${(mediaServer.address() as AddressInfo).port}`;
  const addresses = {...backend.addresses, devServerUrl};

  const clients: Firestore[] = [];

  async function createPhone(login: Login | null, options: FakePhoneOptions = {}) {
    const phone = await createFakePhone({...options, addresses});
    clients.push(phone.services.firestore);
    if (login) {
      await signInContainer(phone.container, login);
    }
    return {
      ...phone,
      ...phone.container.repositories,
      sync: getSyncEngine(phone.container).syncNow,
    };
  }

  async function stop() {
    mediaServer.close().closeAllConnections();
    await Promise.all([backend.stop(), ...clients.map(terminate)]);
  }

  return {...backend, addresses, createPhone, stop};
}

export type SyncBackend = Awaited<ReturnType<typeof startSyncBackend>>;
export type SyncPhone = Awaited<ReturnType<SyncBackend['createPhone']>>;

/** Stores a photo moment with a small file whose contents are its id. */
export async function addPhoto(phone: SyncPhone, tripId: string, id: string) {
  const mediaUri = `trips/${tripId}/${id}.jpg`;
  await phone.services.files.write(mediaUri, id, 'utf8');
  const moment = {id, tripId, mediaUri, mediaUrl: null, caption: '', placement: null};
  await phone.moments.create({...moment, kind: 'photo', takenAt: null, createdAt: 0});
  return {mediaUri};
}

export async function waitUntil(isDone: () => unknown, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`The condition did not hold within ${timeoutMs} ms: ${isDone}`);
    }
    await new Promise(resolve => setTimeout(resolve, 25));
  }
}
