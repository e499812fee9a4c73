import {boolean, object, string, type InferType} from 'yup';
import {ACTIVITIES} from '@/domain/trips/trip';
import {defineSingleton} from '@/shared/container/appContainer';

const preferencesSchema = object({
  activity: string().oneOf(ACTIVITIES).default('driving'),
  vehicleId: string().nullable().default(null),
  hasAskedForBackground: boolean().default(false),
});

export type RecordingPreferences = InferType<typeof preferencesSchema>;

export const getRecordingPreferences = defineSingleton(({database}) =>
  database.createDeviceStore<RecordingPreferences>('recording', preferencesSchema),
);
