import {randomUUID} from 'node:crypto';
import {encode} from 'jpeg-js';
import piexif from 'piexifjs';
import type {FriendAction} from '@/domain/friends/friendship';
import type {CardPage} from '@/domain/sharing/sharedTrip';
import type {Trip} from '@/domain/trips/trip';
import {storePhoto, storeTrip} from '../../dev/seed/storeTrip';
import {saveProfile} from '../../functions/accounts/profileStore';
import {buildTrack, STRAIGHT_CORNERS} from './hiddenEnds';
import type {TestBackend} from './testBackend';

type Client = TestBackend['guest'];
export type Member = Awaited<ReturnType<typeof createMember>>;

/** Creates a signed-in user who has a profile. */
export async function createMember(backend: TestBackend, displayName = 'Robin Tester') {
  const user = await backend.createUser();
  const handle = `u${randomUUID().slice(0, 8)}`;
  await saveProfile(backend.dependencies.firestore, {userId: user.userId, displayName, handle});
  return {...user, displayName, handle};
}

export function sendAction(actor: Member, action: FriendAction, other: {userId: string}) {
  return actor.client.post(`/friends/${other.userId}/actions`, {action});
}

export async function makeFriends(first: Member, second: Member) {
  await sendAction(first, 'request', second);
  await sendAction(second, 'accept', first);
}

/** Returns the trip ids on the first page of the feed or Discover. */
export async function listTripIds(client: Client, list: 'feed' | 'discover', filter: object = {}) {
  const {data} = await client.post<CardPage>(`/cards/${list}`, filter);
  return data.cards.map(card => card.id);
}

export function encodePlainJpeg(): Buffer {
  return encode({data: Buffer.alloc(16 * 16 * 4, 180), width: 16, height: 16}).data;
}

/** Returns the plain JPEG with a GPS position and the camera make `SecretCam` in its EXIF. */
export function encodeJpegWithExif(): Buffer {
  const exif = piexif.dump({
    '0th': {[piexif.ImageIFD.Make]: 'SecretCam'},
    GPS: {[piexif.GPSIFD.GPSLatitude]: piexif.GPSHelper.degToDmsRational(47.3712)},
  });
  return Buffer.from(piexif.insert(exif, encodePlainJpeg().toString('latin1')), 'latin1');
}

/** Stores a 2 km walk with the photo `<id>-photo`. */
export async function storeWalk(
  {dependencies}: TestBackend,
  owner: {userId: string},
  id: string,
  fields: Partial<Trip>,
) {
  await storePhoto(dependencies, owner.userId, encodePlainJpeg(), {id: `${id}-photo`, tripId: id});
  const track = buildTrack(STRAIGHT_CORNERS);
  return storeTrip(dependencies, owner.userId, track, {
    id,
    title: 'Walk',
    activity: 'walking',
    ...fields,
  });
}
