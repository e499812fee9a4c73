import type {Activity} from '@/domain/trips/trip';
import {saveProfile} from '../../functions/accounts/profileStore';
import type {Dependencies} from '../../functions/dependencies';
import {changeFriendship} from '../../functions/friends/friendships';
import {generateTrack} from '../routes/generateTrack';
import {generateLandscape} from '../sample/generateLandscape';
import {COMMUNITY_TRIPS, type CommunityTrip} from './communityTrips';
import {storePhoto, storeTrip} from './storeTrip';

/** These users have trips but no login. */
const EXTRA_PROFILES = [
  {handle: 'dario', displayName: 'Dario Bianchi'},
  {handle: 'elena', displayName: 'Elena Müller-Castelberg'},
];

/** Two requests between the same users make them friends. */
const FRIEND_REQUESTS = [
  ['anna', 'ben'],
  ['ben', 'anna'],
  ['anna', 'dario'],
  ['dario', 'anna'],
  ['clara', 'anna'],
  ['anna', 'elena'],
];

const SPEEDS_MPS: Record<Activity, number> = {
  driving: 19,
  cycling: 5.5,
  running: 3.1,
  walking: 1.3,
  hiking: 1,
};

function toUserId(handle: string): string {
  return `seed-${handle}`;
}

async function seedTrip(
  dependencies: Dependencies,
  {ownerHandle, fields, startTime, waypoints, photo}: CommunityTrip,
  seed: number,
): Promise<void> {
  const ownerId = toUserId(ownerHandle);
  const track = generateTrack({
    waypoints: waypoints.map(([lat, lon, altM, stopS]) => ({lat, lon, altM, stopS})),
    startAt: Date.parse(startTime),
    speedMps: SPEEDS_MPS[fields.activity],
    intervalS: 15,
    seed,
  });
  const {id: tripId, summary} = await storeTrip(dependencies, ownerId, track, fields);
  if (photo) {
    await storePhoto(dependencies, ownerId, generateLandscape(photo.scene, 20 + seed), {
      id: `${tripId}-photo`,
      tripId,
      caption: photo.caption,
      takenAt: (summary.startAt + summary.endAt) / 2,
    });
  }
}

/** Gives the test logins friends, requests, a feed and public trips to discover. */
export async function seedCommunity(dependencies: Dependencies): Promise<void> {
  const {firestore} = dependencies;
  for (const profile of EXTRA_PROFILES) {
    await saveProfile(firestore, {...profile, userId: toUserId(profile.handle)});
  }
  for (const [from, to] of FRIEND_REQUESTS) {
    await changeFriendship(firestore, toUserId(from), toUserId(to), 'request');
  }
  await Promise.all(COMMUNITY_TRIPS.map((trip, index) => seedTrip(dependencies, trip, index + 1)));
}
