import {createHmac, randomBytes, timingSafeEqual} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import type {TripReference} from '@/domain/sharing/sharedTrip';
import type {CoreDependencies} from '../coreDependencies';

export interface PhotoReference extends TripReference {
  momentId: string;
}

/**
 * An image element sends no Authorization header, so a photo URL names its viewer and is signed.
 * The signature proves only who is asking; access is checked on each request.
 */
export interface PhotoUrlSigner {
  createUrl(viewerId: string | null, photo: PhotoReference): string;
  /** Returns the viewer that `ticket` names, or null when it is absent, altered or expired. */
  readViewerId(ticket: unknown, photo: PhotoReference): string | null;
}

/** A URL stays the same for this long, so lists do not reload images, and expires a period later. */
const TICKET_PERIOD_MS = 3_600_000;

async function loadSigningKey(firestore: Firestore): Promise<string> {
  const document = firestore.doc('secrets/photoUrls');
  return firestore.runTransaction(async transaction => {
    const storedKey: string | undefined = (await transaction.get(document)).get('key');
    if (storedKey) {
      return storedKey;
    }
    const key = randomBytes(32).toString('hex');
    transaction.create(document, {key});
    return key;
  });
}

function createSigner({clock, publicBaseUrl}: CoreDependencies, key: string): PhotoUrlSigner {
  const getPeriod = (): number => Math.floor(clock.getTime() / TICKET_PERIOD_MS);

  function createTicket(viewerId: string, photo: PhotoReference, period: number): string {
    const message = JSON.stringify([viewerId, photo.ownerId, photo.tripId, photo.momentId, period]);
    return `${viewerId}~${createHmac('sha256', key).update(message).digest('base64url')}`;
  }

  return {
    createUrl(viewerId, photo) {
      const path = ['trips', photo.ownerId, photo.tripId, 'photos', photo.momentId];
      const url = `${publicBaseUrl}/${path.map(encodeURIComponent).join('/')}`;
      return viewerId === null
        ? url
        : `${url}?ticket=${encodeURIComponent(createTicket(viewerId, photo, getPeriod()))}`;
    },
    readViewerId(ticket, photo) {
      if (typeof ticket !== 'string') {
        return null;
      }
      const [viewerId] = ticket.split('~');
      const received = Buffer.from(ticket);
      const isValid = [getPeriod(), getPeriod() - 1]
        .map(period => Buffer.from(createTicket(viewerId, photo, period)))
        .some(
          expected => expected.length === received.length && timingSafeEqual(expected, received),
        );
      return isValid ? viewerId : null;
    },
  };
}

/** Returns a getter that reads the signing key on first use. */
export function createSignerLoader(dependencies: CoreDependencies): () => Promise<PhotoUrlSigner> {
  let signer: PhotoUrlSigner | undefined;
  return async () =>
    (signer ??= createSigner(dependencies, await loadSigningKey(dependencies.firestore)));
}
