import type {Profile} from '../accounts/profile';
import type {LatLon} from '../geo/coordinates';
import type {TripView} from '../trips/tripView';

export interface TripReference {
  ownerId: string;
  tripId: string;
}

/** The response for one trip. For anyone but the owner, `view` comes from `redactTrip`. */
export interface SharedTrip {
  view: TripView;
  owner: Profile;
  hasHiddenEnds: boolean;
}

/** What a list shows of a redacted trip. */
export interface TripOutline extends Omit<
  TripView,
  'notes' | 'bounds' | 'route' | 'moments' | 'chargeStops'
> {
  previewRoute: string[];
  /** The first visible point; null when nothing of the route remains. */
  position: LatLon | null;
}

/** An entry of the feed, Discover or the saved routes. */
export interface SharedTripCard extends TripOutline {
  owner: Profile;
  coverUri: string | null;
}

export interface CardCursor {
  startAt: number;
  cardId: string;
}

/** A page can be short or empty and still have a successor. */
export interface CardPage {
  cards: SharedTripCard[];
  nextCursor: CardCursor | null;
}

export function getCardId({ownerId, tripId}: TripReference): string {
  return `${ownerId}~${tripId}`;
}

export function getCardReference(card: SharedTripCard): TripReference {
  return {ownerId: card.owner.userId, tripId: card.id};
}
