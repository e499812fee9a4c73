import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import {object, string} from 'yup';
import {useStore} from 'zustand';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {defineSingleton, type AppContainer} from '@/shared/container/appContainer';
import {useAppContainer} from '@/shared/container/useAppContainer';
import type {PermissionStatus} from '@/shared/services/coreServices';
import {NoDistributorError} from '@/shared/services/pushServices';

// APNs does not answer a registration while the phone is offline.
const REGISTRATION_TIMEOUT_MS = 20_000;
const SIGN_OUT_WAIT_MS = 4_000;

export interface PushStatus {
  /** Null until it has been checked. */
  permission: PermissionStatus | null;
  /** `inactive` while the user is signed out, has not allowed notifications, or is registering. */
  registration: 'inactive' | 'registered' | 'noDistributor' | 'failed';
}

interface PushRegistration {
  status: StoreApi<PushStatus>;
  /** Makes the server's device record match the current user and permission. It never rejects. */
  refresh(): Promise<void>;
  requestPermission(): Promise<void>;
  unregister(): Promise<void>;
}

/** What the server holds for this phone. It is stored, so that a failed removal can be retried. */
const registeredDeviceSchema = object({
  token: string().nullable().default(null),
  userId: string().nullable().default(null),
});

export const getPushRegistration = defineSingleton((container): PushRegistration => {
  const {api, publicApi, database, services} = container;
  const status = createStore<PushStatus>(() => ({permission: null, registration: 'inactive'}));
  const registeredDevice = database.createDeviceStore('pushDevice', registeredDeviceSchema);
  const runExclusive = pLimit(1);

  async function removeDevice(): Promise<void> {
    const {token} = registeredDevice.getState();
    if (token) {
      await publicApi.post('/push/removals', {token});
      await registeredDevice.save({token: null, userId: null});
    }
  }

  async function registerDevice(userId: string): Promise<void> {
    const token = await pTimeout(services.push.registerDevice(), {
      milliseconds: REGISTRATION_TIMEOUT_MS,
    });
    if (token !== registeredDevice.getState().token) {
      await removeDevice();
    }
    // Saved first, because the request may take effect even when its response is lost.
    await registeredDevice.save({token, userId});
    await api.post('/push/devices', {token});
  }

  async function updateRegistration(): Promise<PushStatus['registration']> {
    const {userId} = database.partition.getState();
    try {
      if (userId !== registeredDevice.getState().userId) {
        await removeDevice();
      }
      if (!userId || status.getState().permission !== 'granted') {
        return 'inactive';
      }
      await registerDevice(userId);
      return 'registered';
    } catch (error) {
      return error instanceof NoDistributorError ? 'noDistributor' : 'failed';
    }
  }

  async function refresh(): Promise<void> {
    status.setState({permission: await services.permissions.check('notifications')});
    await runExclusive(async () => status.setState({registration: await updateRegistration()}));
  }

  return {
    status,
    refresh,
    async requestPermission() {
      await services.push.requestPermission();
      await refresh();
    },
    unregister: () => runExclusive(removeDevice),
  };
});

/** Call before signing out. If the server cannot be reached, a later `refresh` removes the token. */
export async function unregisterPushDevice(container: AppContainer): Promise<void> {
  const removal = getPushRegistration(container).unregister();
  await Promise.allSettled([pTimeout(removal, {milliseconds: SIGN_OUT_WAIT_MS})]);
}

export function usePushStatus(): PushStatus {
  return useStore(getPushRegistration(useAppContainer()).status);
}
