import {
  measureDistance,
  measureDuration,
  measureElevation,
  measureEnergy,
  measureSpeed,
  type Measurement,
  type Units,
} from '../format/measurements';
import type {TripView} from '../trips/tripView';
import {computeFraction} from './easing';
import type {PathPoint, VideoPath} from './videoPath';

export const VIDEO_STAT_LABELS = {
  distance: 'Distance',
  movingTime: 'Moving',
  ascent: 'Climbed',
  elevation: 'Elevation',
  speed: 'Speed',
  energy: 'Charged',
};

export type VideoStatName = keyof typeof VIDEO_STAT_LABELS;

export interface VideoStat extends Measurement {
  label: string;
}

export interface StatSource {
  view: TripView;
  path: VideoPath;
  units: Units;
}

/** Returns the stats that `view` has data for, in display order. */
export function listAvailableStats({route, chargeStops}: TripView): VideoStatName[] {
  const hasElevation = route.segments.some(segment => segment.some(({altM}) => altM !== null));
  return [
    'distance',
    'movingTime',
    ...(hasElevation ? (['ascent', 'elevation'] as const) : []),
    'speed',
    ...(chargeStops.length > 0 ? (['energy'] as const) : []),
  ];
}

function measureAtPoint(
  name: VideoStatName,
  {view, path, units}: StatSource,
  point: PathPoint,
): Measurement {
  const first = path.points[0];
  const last = path.points[path.points.length - 1];
  const scaleTotal = (field: 'distanceM' | 'movingTimeS' | 'ascentM'): number =>
    view.stats[field] * computeFraction(point[field], first[field], last[field]);

  switch (name) {
    case 'distance': {
      // The total's number of decimals keeps the figure from changing width as it runs.
      const [, decimals = ''] = measureDistance(view.stats.distanceM, units).value.split('.');
      return measureDistance(scaleTotal('distanceM'), units, decimals.length);
    }
    case 'movingTime':
      return measureDuration(scaleTotal('movingTimeS'));
    case 'ascent':
      return measureElevation(scaleTotal('ascentM'), units);
    case 'elevation':
      return point.altM === null ? {value: '–', unit: ''} : measureElevation(point.altM, units);
    case 'speed':
      return measureSpeed(point.speedMps, units);
    case 'energy': {
      const passedStops = view.chargeStops.filter(
        ({location}) => point.progress === 1 || (location && location.distanceM <= point.distanceM),
      );
      return measureEnergy(passedStops.reduce((sumKwh, stop) => sumKwh + stop.addedKwh, 0));
    }
  }
}

export function measureRunningStat(
  name: VideoStatName,
  source: StatSource,
  point: PathPoint,
): VideoStat {
  return {label: VIDEO_STAT_LABELS[name], ...measureAtPoint(name, source, point)};
}

/** Returns the closing summary's figure: a total, the highest point or the average speed. */
export function measureSummaryStat(name: VideoStatName, source: StatSource): VideoStat {
  const {view, path, units} = source;
  if (name === 'speed') {
    const {distanceM, movingTimeS} = view.stats;
    return {label: 'Avg speed', ...measureSpeed(movingTimeS && distanceM / movingTimeS, units)};
  }
  if (name === 'elevation') {
    const highestM = view.route.segments
      .flat()
      .reduce((maxM, {altM}) => Math.max(maxM, altM ?? -Infinity), -Infinity);
    return {label: 'Highest point', ...measureElevation(highestM, units)};
  }
  return measureRunningStat(name, source, path.points[path.points.length - 1]);
}
