import {createStore, type StoreApi} from 'zustand/vanilla';

/** How the account fakes answer. Tests and the dev panel change it with `setState`. */
export interface AccountOutcomes {
  media: 'available' | 'refusing' | 'unresponsive';
  oauth: 'authorized' | 'cancelled' | 'failed';
  /** The address that the simulated Google or Apple account has. */
  oauthEmail: string;
}

export type AccountOutcomeStore = StoreApi<AccountOutcomes>;

export function createAccountOutcomes(): AccountOutcomeStore {
  return createStore<AccountOutcomes>(() => ({
    media: 'available',
    oauth: 'authorized',
    oauthEmail: 'dana@example.com',
  }));
}
