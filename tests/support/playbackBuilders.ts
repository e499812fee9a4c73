import type {LatLon} from '@/domain/geo/coordinates';
import type {Route, RouteSample} from '@/domain/track/track';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {planCamera} from '@/domain/video/cameraPlan';
import {buildStoryboard, type Storyboard, type StoryboardInput} from '@/domain/video/storyboard';
import {buildVideoPath} from '@/domain/video/videoPath';
import {START_TIME} from './builders';

export function buildSample(overrides: Partial<RouteSample> = {}): RouteSample {
  return {
    lat: 47,
    lon: 8,
    t: 0,
    distanceM: 0,
    altM: 400,
    speedMps: 10,
    isAfterGap: false,
    ...overrides,
  };
}

export function buildRoute(...segments: Partial<RouteSample>[][]): Route {
  return {segments: segments.map(segment => segment.map(buildSample)), stops: [], slopes: []};
}

/** A route through `positions`, with 1 km, 100 s and 10 m of ascent from each to the next. */
export function buildRouteThrough(positions: LatLon[]): Route {
  return buildRoute(
    positions.map((position, index) => ({
      ...position,
      t: START_TIME + index * 100_000,
      distanceM: index * 1000,
      altM: 400 + index * 10,
    })),
  );
}

/** A ride of 10 km due east. */
export function buildView(overrides: Partial<TripView> = {}): TripView {
  return {
    id: 'trip-1',
    title: 'Around the lake',
    notes: '',
    activity: 'cycling',
    startAt: START_TIME,
    endAt: START_TIME + 1_000_000,
    utcOffsetMinutes: 120,
    countries: ['CH'],
    stats: {
      distanceM: 10_000,
      movingTimeS: 1000,
      maxSpeedMps: 10,
      ascentM: 100,
      descentM: 0,
      stopCount: 0,
    },
    bounds: null,
    route: buildRouteThrough(
      Array.from({length: 11}, (_, index) => ({lat: 47, lon: 8 + index * 0.0132})),
    ),
    moments: [],
    chargeStops: [],
    ...overrides,
  };
}

/** A photo at `distanceM` along the route of `buildView`; null leaves it without a location. */
export function buildPhotoView(id: string, distanceM: number | null): MomentView {
  const location =
    distanceM === null ? null : {lat: 47, lon: 8, t: START_TIME + distanceM * 100, distanceM};
  return {id, kind: 'photo', caption: id, imageUri: `file:///${id}.jpg`, location};
}

export function buildStoryboardFor(
  view: TripView,
  overrides: Partial<StoryboardInput> = {},
): Storyboard {
  const path = buildVideoPath(view.route)!;
  return buildStoryboard({
    view,
    path,
    camera: planCamera(path),
    units: 'metric',
    moments: view.moments,
    statNames: ['distance', 'movingTime', 'ascent'],
    ...overrides,
  });
}
