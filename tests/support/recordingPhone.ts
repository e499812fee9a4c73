import {createRecorder} from '@/entities/recording/model/recorder';
import {createAppContainer} from '@/shared/container/appContainer';
import type {Services} from '@/shared/services/services';
import {
  createFakeDeviceServices,
  limitStorage,
} from '../../dev/fakes/core/createFakeDeviceServices';
import {createDevice} from '../../dev/fakes/core/deviceState';
import {createFakeFiles} from '../../dev/fakes/core/fakeFiles';
import {createMemoryStorage} from '../../dev/fakes/core/memoryStorage';
import type {FakeContext} from '../../dev/fakes/fakeContext';
import {createFakeRecordingServices} from '../../dev/fakes/recording/createFakeRecordingServices';
import {START_TIME} from './builders';

export const WALK_OPTIONS = {
  activity: 'walking',
  vehicleId: null,
  batteryKwh: null,
  batteryStartPct: null,
} as const;

/** Returns `service` with methods that call `shouldRun` first, and never settle when it is false. */
function guardCalls<T extends object>(service: T, shouldRun: () => boolean): T {
  const entries = Object.entries(service).map(([name, member]) => [
    name,
    typeof member === 'function'
      ? (...args: unknown[]) => (shouldRun() ? member(...args) : new Promise(() => {}))
      : member,
  ]);
  return Object.fromEntries(entries);
}

/** A phone without Firebase, whose clock starts at `START_TIME` and moves only when told to. */
export async function createRecordingPhone() {
  const device = createDevice();
  const context = {
    ...createFakeDeviceServices(device),
    device,
    clock: {getTime: () => START_TIME + device.getState().clockOffsetMs},
    storage: limitStorage(createMemoryStorage(), device),
    files: await createFakeFiles(createMemoryStorage()),
    nativeStorage: createMemoryStorage(),
  } as unknown as FakeContext;
  const services = {...context, ...createFakeRecordingServices(context)};
  let currentProcess = {remainingCallCount: 0};

  /** Starts a new app process on the same storage, and ends the previous one. */
  async function launch(maxPointCount?: number) {
    const process = {remainingCallCount: Infinity};
    currentProcess.remainingCallCount = 0;
    currentProcess = process;
    const shouldRun = () => process.remainingCallCount-- > 0;
    const container = await createAppContainer({
      ...services,
      storage: guardCalls(services.storage, shouldRun),
      trackRecorder: guardCalls(services.trackRecorder, shouldRun),
    } as unknown as Services);
    const recorder = createRecorder(container, maxPointCount);
    await recorder.restore();
    return {
      container,
      recorder,
      getRecording: () => recorder.store.getState().recording,
      /** Kills the process after that many more calls to storage or the native recorder. */
      killAfter: (callCount: number) => void (process.remainingCallCount = callCount),
    };
  }

  return {device, services, launch};
}
