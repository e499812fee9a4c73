import {encodePreviewRoute} from '../track/previewRoute';
import type {TripView} from '../trips/tripView';
import type {TripOutline} from './sharedTrip';

/** `redactedView` must come from `redactTrip`: the outline is stored for other users to read. */
export function buildTripOutline(redactedView: TripView): TripOutline {
  const {notes, bounds, route, moments, chargeStops, ...fields} = redactedView;
  const firstSample = route.segments.at(0)?.at(0);
  return {
    ...fields,
    previewRoute: encodePreviewRoute(route.segments),
    position: firstSample ? {lat: firstSample.lat, lon: firstSample.lon} : null,
  };
}
