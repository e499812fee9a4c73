import {joinMeasurement, measureDuration} from '@/domain/format/measurements';
import type {LatLon} from '@/domain/geo/coordinates';
import {groupOverlapping} from '@/domain/geo/groupOverlapping';
import {fitCamera} from '@/domain/geo/mercator';
import type {Route, Stop} from '@/domain/track/track';
import type {ChargeStopView, MomentView, TripView} from '@/domain/trips/tripView';
import type {MapMarker} from '@/shared/services/mapTypes';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import {ChargeStopMarker, MomentMarker, PhotoMarker, StopMarker} from './TripMarkers';

interface TripMarkerOptions {
  /** Markers that would overlap at this zoom merge. Defaults to a view of the whole trip. */
  zoom?: number;
  onPressMoment?: (moment: MomentView) => void;
  onPressChargeStop?: (chargeStop: ChargeStopView) => void;
}

const Z_INDEXES = {stop: 1, moment: 2, photo: 3, end: 4, chargeStop: 5};
const PHOTO_SIZE_PT = 40;
const DOT_SIZE_PT = 20;
const TYPICAL_MAP_SIZE = {width: 320, height: 240};
const STREET_ZOOM = 16;
const MOMENT_LABELS = {photo: 'Photo', note: 'Note', place: 'Place'};

/** Returns "Photo", or "Photo: Sunrise" when the moment has a caption. */
export function describeMoment({kind, caption}: Pick<MomentView, 'kind' | 'caption'>): string {
  return caption ? `${MOMENT_LABELS[kind]}: ${caption}` : MOMENT_LABELS[kind];
}

function describeStop({startAt, endAt}: Stop): string {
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

type LocatedMoment = MomentView & LatLon;

function toMarkerBase(
  moment: LocatedMoment,
  {onPressMoment}: TripMarkerOptions,
): Omit<MapMarker, 'content' | 'contentKey'> {
  return {
    id: `moment-${moment.id}`,
    label: describeMoment(moment),
    lat: moment.lat,
    lon: moment.lon,
    onPress: onPressMoment && (() => onPressMoment(moment)),
  };
}

function buildPhotoMarkers(
  moments: LocatedMoment[],
  zoom: number,
  options: TripMarkerOptions,
): MapMarker[] {
  const photos = moments.flatMap(moment =>
    moment.imageUri ? {...moment, uri: moment.imageUri} : [],
  );
  return groupOverlapping(photos, zoom, PHOTO_SIZE_PT).map(group => ({
    ...toMarkerBase(group[0], options),
    ...(group.length > 1 && {label: `${group.length} photos`}),
    content: <PhotoMarker uri={group[0].uri} count={group.length} />,
    contentKey: `photos-${group.length}`,
    anchor: 'bottom',
    zIndex: Z_INDEXES.photo,
  }));
}

/** Returns the markers that sit on the line. Where they overlap, a moment hides a stop. */
function buildDotMarkers(
  route: Route,
  moments: LocatedMoment[],
  zoom: number,
  options: TripMarkerOptions,
): MapMarker[] {
  const momentMarkers = moments
    .filter(moment => !moment.imageUri)
    .map(moment => ({
      ...toMarkerBase(moment, options),
      content: <MomentMarker kind={moment.kind} />,
      contentKey: moment.kind,
      zIndex: Z_INDEXES.moment,
    }));
  const stopMarkers = route.stops.map(stop => ({
    id: `stop-${stop.startAt}`,
    label: describeStop(stop),
    lat: stop.lat,
    lon: stop.lon,
    content: <StopMarker />,
    contentKey: 'stop',
    zIndex: Z_INDEXES.stop,
  }));
  return groupOverlapping<MapMarker>([...momentMarkers, ...stopMarkers], zoom, DOT_SIZE_PT).map(
    ([first]) => first,
  );
}

function buildChargeStopMarkers(
  chargeStops: ChargeStopView[],
  {onPressChargeStop}: TripMarkerOptions,
): MapMarker[] {
  return chargeStops.flatMap(chargeStop =>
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
}

/** Returns the markers of a trip's ends, stops, moments and charge stops. */
export function buildTripMarkers(view: TripView, options: TripMarkerOptions = {}): MapMarker[] {
  const {route, bounds, chargeStops} = view;
  const zoom = options.zoom ?? (bounds ? fitCamera(bounds, TYPICAL_MAP_SIZE).zoom : STREET_ZOOM);
  const moments = view.moments.flatMap(moment =>
    moment.location ? {...moment, lat: moment.location.lat, lon: moment.location.lon} : [],
  );
  return [
    ...buildDotMarkers(route, moments, zoom, options),
    ...buildPhotoMarkers(moments, zoom, options),
    ...buildEndMarkers(route),
    ...buildChargeStopMarkers(chargeStops, options),
  ];
}
