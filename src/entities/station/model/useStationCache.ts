import {useStore} from 'zustand';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {getStationCache, type StationCacheState} from './stationCache';

export function useStationCache<T>(select: (state: StationCacheState) => T): T {
  return useStore(getStationCache(useAppContainer()).store, select);
}
