import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import type {LatLon} from '@/domain/geo/coordinates';
import {defineSingleton} from '@/shared/container/appContainer';
import {useAppContainer} from '@/shared/container/useAppContainer';

/** The position that distances to stations are measured from. The charging map updates it. */
export const getUserPositionStore = defineSingleton(() =>
  createStore<{position: LatLon | null}>(() => ({position: null})),
);

export function useUserPosition(): LatLon | null {
  return useStore(getUserPositionStore(useAppContainer()), state => state.position);
}
