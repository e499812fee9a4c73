import {joinMeasurement, measureDuration} from '@/domain/format/measurements';
import type {Route, Stop} from '@/domain/track/track';
import type {ChargeStopView, MomentView, TripView} from '@/domain/trips/tripView';
import type {MapMarker} from '@/shared/services/mapTypes';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import {ChargeStopMarker, MomentMarker, StopMarker} from './TripMarkers';

interface TripMarkerCallbacks {
  onPressMoment?: (moment: MomentView) => void;
  onPressChargeStop?: (chargeStop: ChargeStopView) => void;
}

const Z_INDEXES = {stop: 1, end: 2, moment: 3, chargeStop: 4};
const MOMENT_LABELS = {photo: 'Photo', note: 'Note', place: 'Place'};

/** Returns "Photo", or "Photo: Sunrise" when the moment has a caption. */
export function describeMoment({kind, caption}: Pick<MomentView, 'kind' | 'caption'>): string {
  return caption ? `${MOMENT_LABELS[kind]}: ${caption}` : MOMENT_LABELS[kind];
}

export function describeStop({startAt, endAt}: Stop): string {
  return `Stop for ${joinMeasurement(measureDuration((endAt - startAt) / 1000))}`;
}

export function buildEndMarkers({segments}: Pick<Route, 'segments'>): MapMarker[] {
  const ends = [
    {id: 'finish', label: 'Finish', color: 'headerBackground', sample: segments.at(-1)?.at(-1)},
    {id: 'start', label: 'Start', color: 'statusAvailable', sample: segments.at(0)?.at(0)},
  ] as const;
  return ends.flatMap(({id, label, color, sample}) =>
    sample
      ? {
          id,
          label,
          lat: sample.lat,
          lon: sample.lon,
          content: <DotMarker color={color} />,
          contentKey: id,
          zIndex: Z_INDEXES.end,
        }
      : [],
  );
}

/** Returns the markers of a trip's ends, stops, moments and charge stops. */
export function buildTripMarkers(
  {route, moments, chargeStops}: TripView,
  {onPressMoment, onPressChargeStop}: TripMarkerCallbacks = {},
): MapMarker[] {
  const stopMarkers = route.stops.map((stop): MapMarker => ({
    id: `stop-${stop.startAt}`,
    label: describeStop(stop),
    lat: stop.lat,
    lon: stop.lon,
    content: <StopMarker />,
    contentKey: 'stop',
    zIndex: Z_INDEXES.stop,
  }));
  const momentMarkers = moments.flatMap((moment): MapMarker | [] =>
    moment.location
      ? {
          id: `moment-${moment.id}`,
          label: describeMoment(moment),
          lat: moment.location.lat,
          lon: moment.location.lon,
          content: <MomentMarker moment={moment} />,
          contentKey: moment.imageUri ? 'image' : moment.kind,
          zIndex: Z_INDEXES.moment,
          onPress: onPressMoment && (() => onPressMoment(moment)),
        }
      : [],
  );
  const chargeStopMarkers = chargeStops.flatMap((chargeStop): MapMarker | [] =>
    chargeStop.location
      ? {
          id: `charge-${chargeStop.id}`,
          label: chargeStop.stationName ? `Charge stop: ${chargeStop.stationName}` : 'Charge stop',
          lat: chargeStop.location.lat,
          lon: chargeStop.location.lon,
          content: <ChargeStopMarker />,
          contentKey: 'charge',
          zIndex: Z_INDEXES.chargeStop,
          onPress: onPressChargeStop && (() => onPressChargeStop(chargeStop)),
        }
      : [],
  );
  return [...stopMarkers, ...buildEndMarkers(route), ...momentMarkers, ...chargeStopMarkers];
}
