import {createStore} from 'zustand/vanilla';
import {defineSingleton} from '@/shared/container/appContainer';

export interface FreshnessState {
  /** The clock's time at the latest refresh, so that ages grow on screen without a timer each. */
  currentTime: number;
  /** Whether the latest station request failed or timed out. */
  isServerUnreachable: boolean;
}

export const getFreshnessStore = defineSingleton(({services}) =>
  createStore<FreshnessState>(() => ({
    currentTime: services.clock.getTime(),
    isServerUnreachable: false,
  })),
);
