import {object, string} from 'yup';
import {useStore} from 'zustand';
import type {Profile} from '@/domain/accounts/profile';
import {defineSingleton} from '@/shared/container/appContainer';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';

const cachedProfileSchema = object({
  profile: object({
    userId: string().required(),
    displayName: string().required(),
    handle: string().required(),
  })
    .nullable()
    .default(null),
});

/** The last profile that the server gave, so that the user's name shows offline. */
export const getProfileStore = defineSingleton(({database}) =>
  database.createDeviceStore<{profile: Profile | null}>('profile', cachedProfileSchema),
);

/** Returns null for a guest, and until the server has first answered. */
export function useProfile(): Profile | null {
  const userId = useUserId();
  const profile = useStore(getProfileStore(useAppContainer()), state => state.profile);
  return profile?.userId === userId ? profile : null;
}
