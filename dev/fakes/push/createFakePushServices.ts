import axios from 'axios';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PushPayload} from '@/domain/alerts/pushPayload';
import {createId} from '@/shared/lib/createId';
import {
  NO_DISTRIBUTOR_CODE,
  type PushMessage,
  type PushServices,
} from '@/shared/services/pushServices';
import type {FakeContext} from '../fakeContext';

const TOKEN_KEY = 'push/token';
const DELIVERED_IDS_KEY = 'push/deliveredIds';

interface FakePushState {
  /** False simulates Android without a UnifiedPush distributor. */
  hasDistributor: boolean;
  /** The system's notification list. */
  notifications: PushPayload[];
}

interface PushControls {
  state: StoreApi<FakePushState>;
  /** Returns every push that the dev server has recorded for this phone. */
  listSentPushes(): Promise<PushPayload[]>;
  /** Hands the recorded pushes that are new to the app, or to the notification list. */
  deliverPushes(): Promise<void>;
  /** A tap before the app has subscribed simulates a cold start. */
  tapNotification(payload: PushPayload): void;
}

export type FakePushServices = PushServices & {pushControls: PushControls};

type PushContext = Pick<FakeContext, 'addresses' | 'lifecycle' | 'nativeStorage' | 'permissions'>;

export function createFakePushServices(context: PushContext): FakePushServices {
  const {addresses, lifecycle, nativeStorage, permissions} = context;
  const state = createStore<FakePushState>(() => ({hasDistributor: true, notifications: []}));
  const handlers = new Set<(message: PushMessage) => void>();
  let initialTap: PushMessage | null = null;
  let isForeground = true;
  lifecycle.subscribe(value => void (isForeground = value));

  function listOtherNotifications({id}: PushPayload): PushPayload[] {
    return state.getState().notifications.filter(notification => notification.id !== id);
  }

  async function showNotification(payload: PushPayload): Promise<void> {
    state.setState({notifications: [...listOtherNotifications(payload), payload]});
  }

  async function registerDevice(): Promise<string> {
    if (!state.getState().hasDistributor) {
      throw Object.assign(new Error('No distributor is installed'), {code: NO_DISTRIBUTOR_CODE});
    }
    const newToken = `apns:${createId()}${createId()}`.replaceAll('-', '');
    const token = (await nativeStorage.getItem(TOKEN_KEY)) ?? newToken;
    await nativeStorage.setItem(TOKEN_KEY, token);
    return token;
  }

  async function listSentPushes(): Promise<PushPayload[]> {
    const token = await nativeStorage.getItem(TOKEN_KEY);
    return token ? (await axios.get(`${addresses.devServerUrl}/pushes/${token}`)).data : [];
  }

  async function deliverPushes(): Promise<void> {
    const payloads = await listSentPushes();
    const deliveredIds = (await nativeStorage.getItem(DELIVERED_IDS_KEY))?.split(',') ?? [];
    await nativeStorage.setItem(DELIVERED_IDS_KEY, payloads.map(({id}) => id).join(','));
    for (const payload of payloads.filter(({id}) => !deliveredIds.includes(id))) {
      if (isForeground) {
        handlers.forEach(handler => handler({...payload, wasTapped: false}));
      } else {
        await showNotification(payload);
      }
    }
  }

  function tapNotification(payload: PushPayload): void {
    const message = {...payload, wasTapped: true};
    state.setState({notifications: listOtherNotifications(payload)});
    initialTap = handlers.size === 0 ? message : null;
    handlers.forEach(handler => handler(message));
  }

  return {
    push: {
      requestPermission: () => permissions.request('notifications'),
      registerDevice,
      onMessage(handler) {
        handlers.add(handler);
        if (initialTap) {
          // The native module also answers asynchronously.
          void Promise.resolve(initialTap).then(handler);
          initialTap = null;
        }
        return () => void handlers.delete(handler);
      },
    },
    localNotifications: {show: showNotification},
    pushControls: {state, listSentPushes, deliverPushes, tapNotification},
  };
}
