import axios from 'axios';
import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PushPayload} from '@/domain/alerts/pushPayload';
import {createId} from '@/shared/lib/createId';
import {NoDistributorError, type PushServices} from '@/shared/services/pushServices';
import type {FakeContext} from '../fakeContext';

const TOKEN_KEY = 'fakePush/token';
const DELIVERED_COUNT_KEY = 'fakePush/deliveredCount';
const DELIVERY_INTERVAL_MS = 3_000;

interface FakePushState {
  /** False simulates Android without a UnifiedPush distributor. */
  hasDistributor: boolean;
  /** The system's notification list. A tap opens a payload's `url` as the device's `incomingUrl`. */
  notifications: PushPayload[];
}

interface PushControls {
  state: StoreApi<FakePushState>;
  /** Returns every push that the dev server has recorded for this phone. */
  listSentPushes(): Promise<PushPayload[]>;
  /** Delivers the new pushes now, instead of within the next few seconds. */
  deliverPushes(): Promise<void>;
}

export type FakePushServices = PushServices & {pushControls: PushControls};

type PushContext = Pick<FakeContext, 'addresses' | 'lifecycle' | 'permissions' | 'storage'>;

export function createFakePushServices(context: PushContext): FakePushServices {
  const {addresses, lifecycle, permissions, storage} = context;
  const state = createStore<FakePushState>(() => ({hasDistributor: true, notifications: []}));
  const handlers = new Set<(payload: PushPayload) => void>();
  const runExclusive = pLimit(1);
  let isForeground = true;
  lifecycle.subscribe(value => void (isForeground = value));

  async function showNotification(payload: PushPayload): Promise<void> {
    state.setState(({notifications}) => ({notifications: [...notifications, payload]}));
  }

  async function registerDevice(): Promise<string> {
    if (!state.getState().hasDistributor) {
      throw new NoDistributorError();
    }
    const newToken = `apns:${createId()}${createId()}`.replaceAll('-', '');
    const token = (await storage.getItem(TOKEN_KEY)) ?? newToken;
    await storage.setItem(TOKEN_KEY, token);
    return token;
  }

  async function listSentPushes(): Promise<PushPayload[]> {
    const token = await storage.getItem(TOKEN_KEY);
    return token ? (await axios.get(`${addresses.devServerUrl}/pushes/${token}`)).data : [];
  }

  async function deliverNewPushes(): Promise<void> {
    if (!state.getState().hasDistributor) {
      return;
    }
    const payloads = await listSentPushes();
    const deliveredCount = Number(await storage.getItem(DELIVERED_COUNT_KEY));
    // The count also falls, when the dev server restarts.
    if (payloads.length !== deliveredCount) {
      await storage.setItem(DELIVERED_COUNT_KEY, String(payloads.length));
    }
    for (const payload of payloads.slice(deliveredCount)) {
      if (isForeground) {
        handlers.forEach(handler => handler(payload));
      } else {
        await showNotification(payload);
      }
    }
  }

  const deliverPushes = (): Promise<void> => runExclusive(deliverNewPushes);

  return {
    push: {
      requestPermission: () => permissions.request('notifications'),
      registerDevice,
      onMessage(handler) {
        handlers.add(handler);
        // While the dev server is unreachable, the pushes wait for a later attempt.
        const timer = setInterval(() => deliverPushes().catch(() => {}), DELIVERY_INTERVAL_MS);
        return () => {
          handlers.delete(handler);
          clearInterval(timer);
        };
      },
    },
    showLocalNotification: showNotification,
    pushControls: {state, listSentPushes, deliverPushes},
  };
}
