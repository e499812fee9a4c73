import {createContext, use} from 'react';
import {useStore} from 'zustand';
import type {Services} from '@/shared/services/services';
import type {Repositories} from '@/shared/storage/database';
import type {AppContainer} from './appContainer';

export const AppContainerContext = createContext<AppContainer | null>(null);

export function useAppContainer(): AppContainer {
  const container = use(AppContainerContext);
  if (!container) {
    throw new Error('useAppContainer requires an AppContainerContext provider');
  }
  return container;
}

export function useServices(): Services {
  return useAppContainer().services;
}

export function useRepositories(): Repositories {
  return useAppContainer().repositories;
}

export function useIsOnline(): boolean {
  return useStore(useAppContainer().environment, state => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useAppContainer().environment, state => state.isForeground);
}

/** Returns the signed-in user's id, or null for a guest. It does not depend on the network. */
export function useUserId(): string | null {
  return useStore(useAppContainer().database.partition, state => state.userId);
}
