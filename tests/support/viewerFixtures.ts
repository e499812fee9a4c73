import {randomUUID} from 'node:crypto';
import type {Trip} from '@/domain/trips/trip';
import {generateTrack, offsetPosition} from '../../dev/routes/generateTrack';
import {storeTrip} from '../../dev/seed/storeTrip';
import {saveProfile} from '../../functions/accounts/profileStore';
import type {Dependencies} from '../../functions/dependencies';
import {createShareLink} from '../../functions/sharing/shareLinks';
import {START_TIME} from './builders';

export const HOSTILE_TITLE = '</script><img src=x onerror=alert(1)>';
export const WALK_START = {lat: 60.17, lon: 24.9};

export function storeOwnerProfile({firestore}: Dependencies, userId: string) {
  const handle = `robin${randomUUID().slice(0, 8)}`;
  return saveProfile(firestore, {userId, displayName: 'Robin Tester', handle});
}

/** Stores a straight walk north from `WALK_START`. It is private unless `fields` say otherwise. */
export function storeWalk(
  dependencies: Dependencies,
  ownerId: string,
  fields: Partial<Trip> = {},
  lengthM = 3_000,
) {
  const track = generateTrack({
    waypoints: [WALK_START, offsetPosition(WALK_START, lengthM, 0)],
    startAt: START_TIME,
    speedMps: 1.4,
    intervalS: 5,
    curvature: 0,
  });
  return storeTrip(dependencies, ownerId, track, {
    id: randomUUID(),
    title: 'Harbour walk',
    activity: 'walking',
    ...fields,
  });
}

/** Stores a new user's public walk with hidden ends, and creates its link. */
export async function shareWalk(
  dependencies: Dependencies,
  fields: Partial<Trip> = {},
  lengthM?: number,
) {
  const ownerId = randomUUID();
  await storeOwnerProfile(dependencies, ownerId);
  const trip = await storeWalk(dependencies, ownerId, {visibility: 'public', ...fields}, lengthM);
  const shareToken = await createShareLink(dependencies, {ownerId, tripId: trip.id});
  return {ownerId, trip, shareToken, url: `${dependencies.publicBaseUrl}/t/${shareToken}`};
}
