import type {Profile} from '../accounts/profile';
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
