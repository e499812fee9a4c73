import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import type {CoreDependencies} from '../coreDependencies';
import {findLinkedTrip} from './shareLinks';
import {buildSharedTrip} from './visibleTrips';

/** Returns null alike for an unknown or revoked token and for a trip that is not public. */
export async function loadLinkedTrip(
  {firestore, publicBaseUrl}: CoreDependencies,
  shareToken: string,
  viewerId: string | null = null,
): Promise<SharedTrip | null> {
  const visible = await findLinkedTrip(firestore, viewerId, shareToken);
  return (
    visible &&
    buildSharedTrip(
      firestore,
      visible,
      moment => `${publicBaseUrl}/links/${shareToken}/photos/${encodeURIComponent(moment.id)}`,
    )
  );
}
