import type {ChargeStop} from '../energy/chargeStop';
import type {LocalPeriod} from '../format/dates';
import type {Bounds, LatLon} from '../geo/coordinates';
import type {Moment} from '../moments/moment';
import type {Route} from '../track/track';
import type {Activity, TripStats} from './trip';

/** Where and when something is on a route. */
export interface RouteLocation extends LatLon {
  t: number;
  distanceM: number;
}

export interface MomentView extends Pick<Moment, 'id' | 'kind' | 'caption'> {
  /** A URI that an image component can load; null for a note, a place or an unavailable photo. */
  imageUri: string | null;
  /** Null when the moment is unplaced or lies in a redacted zone. */
  location: RouteLocation | null;
}

export interface ChargeStopView extends Pick<ChargeStop, 'id' | 'addedKwh' | 'cost' | 'currency'> {
  stationName: string | null;
  /** Null when the charge is outside the trip or lies in a redacted zone. */
  location: RouteLocation | null;
}

/**
 * A trip or journey ready to display. The owner's view and the output of `redactTrip` share this
 * type, so replay, compare, video and the web viewer draw either.
 */
export interface TripView extends LocalPeriod {
  id: string;
  title: string;
  notes: string;
  activity: Activity;
  countries: string[];
  stats: TripStats;
  bounds: Bounds | null;
  /** For a journey, the parts' routes in order, with `distanceM` running on across them. */
  route: Route;
  moments: MomentView[];
  chargeStops: ChargeStopView[];
}
