import {useStore} from 'zustand';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {getChargingPreferences, type ChargingPreferences} from './chargingPreferences';

export function useChargingPreference<Name extends keyof ChargingPreferences>(
  name: Name,
): ChargingPreferences[Name] {
  return useStore(getChargingPreferences(useAppContainer()), preferences => preferences[name]);
}

export function useSaveChargingPreferences(): (changes: Partial<ChargingPreferences>) => void {
  const store = getChargingPreferences(useAppContainer());
  const runSave = useSaveAction();
  return changes => void runSave(store.save(changes));
}
