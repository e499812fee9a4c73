import {boolean, object, string, type InferType} from 'yup';
import {useStore} from 'zustand';
import {UNIT_SYSTEMS, type Units} from '@/domain/format/measurements';
import {defineSingleton} from '@/shared/container/appContainer';
import {useAppContainer} from '@/shared/container/useAppContainer';

const settingsSchema = object({
  tourDone: boolean().default(false),
  units: string().oneOf(UNIT_SYSTEMS).default('metric'),
  theme: string()
    .oneOf(['system', 'light', 'dark'] as const)
    .default('system'),
  uploadsPhotosOnWifiOnly: boolean().default(false),
});

export type Settings = InferType<typeof settingsSchema>;

export const getSettingsStore = defineSingleton(({database}) =>
  database.createDeviceStore<Settings>('settings', settingsSchema),
);

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(getSettingsStore(useAppContainer()), settings => settings[name]);
}

export function useUnits(): Units {
  return useSetting('units');
}
