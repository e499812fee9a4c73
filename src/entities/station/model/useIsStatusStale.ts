import {useCallback} from 'react';
import {useStore} from 'zustand';
import {isDataStale} from '@/domain/stations/freshness';
import type {Station} from '@/domain/stations/station';
import {useAppContainer, useIsOnline} from '@/shared/container/useAppContainer';
import {getFreshnessStore} from './freshnessStore';
import {useStationCache} from './useStationCache';

export type StalenessCheck = (station: Pick<Station, 'feedId' | 'updatedAt'>) => boolean;

export function useCurrentTime(): number {
  return useStore(getFreshnessStore(useAppContainer()), state => state.currentTime);
}

/** Returns whether the phone is offline or the server does not answer. */
export function useIsDisconnected(): boolean {
  const store = getFreshnessStore(useAppContainer());
  const isServerUnreachable = useStore(store, state => state.isServerUnreachable);
  return !useIsOnline() || isServerUnreachable;
}

/** Returns a function that tells whether a station's status must not be trusted. */
export function useIsStatusStale(): StalenessCheck {
  const isDisconnected = useIsDisconnected();
  const currentTime = useCurrentTime();
  const feeds = useStationCache(state => state.manifest?.feeds);
  return useCallback(
    ({feedId, updatedAt}) =>
      isDisconnected ||
      isDataStale(
        currentTime - Date.parse(updatedAt),
        feeds?.find(feed => feed.id === feedId)?.pollIntervalS ?? 0,
      ),
    [currentTime, feeds, isDisconnected],
  );
}
