import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {getSettingsStore, type Settings} from './settingsStore';

export function useSaveSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const store = getSettingsStore(useAppContainer());
  const runSave = useSaveAction();
  return changes => runSave(store.save(changes));
}
