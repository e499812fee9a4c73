import type {Session} from '@/domain/accounts/account';
import {getProfileStore} from '@/entities/account/model/profileStore';
import {getApiErrorCode} from '@/shared/api/apiClient';
import {assertActive, type SyncContext} from '../model/syncSource';

/**
 * Confirms that the account still exists, which Firestore's rules cannot see while an ID token
 * lasts, and stores the profile and the server's time.
 */
export async function openSession(context: SyncContext): Promise<void> {
  const {container} = context;
  try {
    const {data} = await container.api.get<Session>('/account/session');
    assertActive(context);
    await container.database.setServerTime(data.serverTime);
    await getProfileStore(container).save({profile: data.profile});
  } catch (error) {
    if (getApiErrorCode(error) === 'unauthenticated') {
      // Firebase signs the user out when the refresh is refused as well, which pauses sync.
      await container.services.auth.currentUser?.getIdToken(true);
    }
    throw error;
  }
}
