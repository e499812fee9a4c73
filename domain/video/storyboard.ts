import {getCountryName} from '../format/countries';
import {formatDateRange} from '../format/dates';
import {ACTIVITY_LABELS} from '../format/labels';
import {formatCount, joinMeasurement, measureEnergy} from '../format/measurements';
import type {MomentView, TripView} from '../trips/tripView';
import type {CameraPlan} from './cameraPlan';
import {computeFraction} from './easing';
import type {Point} from './videoFormat';
import {locateOnPath, type PathPoint, type VideoPath} from './videoPath';
import {
  measureSummaryStat,
  type StatSource,
  type VideoStat,
  type VideoStatName,
} from './videoStats';
import {findArrivalTimeS, planTimeline, type Hold, type VideoTimeline} from './videoTimeline';

export interface VideoMoment extends Hold, Pick<MomentView, 'kind' | 'caption' | 'imageUri'> {
  /** Null for a moment without a location. It is shown at the end and leaves no pin. */
  position: Point | null;
}

export interface VideoChargeStop {
  position: Point;
  arrivalS: number;
  energyText: string;
  stationName: string | null;
}

export interface StoryboardInput extends StatSource {
  camera: CameraPlan;
  moments: readonly MomentView[];
  statNames: readonly VideoStatName[];
}

/** Everything about a video that is the same in each frame. */
export interface Storyboard extends Omit<StoryboardInput, 'moments'> {
  timeline: VideoTimeline;
  title: string;
  subtitle: string;
  activityLabel: string;
  moments: VideoMoment[];
  chargeStops: VideoChargeStop[];
  summaryStats: VideoStat[];
  /** Elevations from 0 to 1, evenly spaced by progress; empty unless an elevation stat is chosen. */
  profile: number[];
}

const PROFILE_POINT_COUNT = 120;
/** Keeps the noise of a flat route from filling the profile's height. */
const MIN_PROFILE_RANGE_M = 60;
const MAX_NAMED_COUNTRY_COUNT = 2;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function buildSubtitle(view: TripView): string {
  const {countries} = view;
  const countryText =
    countries.length > MAX_NAMED_COUNTRY_COUNT
      ? formatCount(countries.length, 'country', 'countries')
      : countries.map(getCountryName).join(', ');
  return [formatDateRange(view), countryText].filter(Boolean).join(' · ');
}

function buildProfile(path: VideoPath): number[] {
  const elevations = Array.from(
    {length: PROFILE_POINT_COUNT},
    (_, index) => locateOnPath(path, 'progress', index / (PROFILE_POINT_COUNT - 1)).point.altM,
  );
  const known = elevations.filter(altM => altM !== null);
  const minM = Math.min(...known);
  const maxM = Math.max(minM + MIN_PROFILE_RANGE_M, ...known);
  return known.length > 0 ? elevations.map(altM => computeFraction(altM ?? minM, minM, maxM)) : [];
}

/**
 * Returns the progress at which the moment at `index` is shown, given the positions of all moments
 * in time order. One without a position, such as a photo at a hidden end, keeps that order.
 */
function findHoldProgress(positions: readonly (PathPoint | null)[], index: number): number {
  if (!positions.slice(index).some(Boolean)) {
    return 1;
  }
  return (
    positions
      .slice(0, index + 1)
      .filter(Boolean)
      .at(-1)?.progress ?? 0
  );
}

export function buildStoryboard(input: StoryboardInput): Storyboard {
  const {view, path, statNames} = input;
  const locate = (distanceM: number): PathPoint => locateOnPath(path, 'distanceM', distanceM).point;

  const positions = input.moments.map(({location}) => location && locate(location.distanceM));
  const locatedMoments = input.moments
    .map((moment, index) => ({
      ...moment,
      position: positions[index],
      progress: findHoldProgress(positions, index),
    }))
    .sort((a, b) => a.progress - b.progress);
  const timeline = planTimeline(
    view.stats.distanceM,
    locatedMoments.map(({progress}) => progress),
  );

  return {
    ...input,
    timeline,
    title: collapseWhitespace(view.title),
    subtitle: buildSubtitle(view),
    activityLabel: ACTIVITY_LABELS[view.activity],
    moments: locatedMoments.map(({kind, caption, imageUri, position}, index) => ({
      ...timeline.holds[index],
      kind,
      caption: collapseWhitespace(caption),
      imageUri,
      position,
    })),
    chargeStops: view.chargeStops.flatMap(({location, addedKwh, stationName}) => {
      const position = location && locate(location.distanceM);
      return position
        ? {
            position,
            arrivalS: findArrivalTimeS(timeline, position.progress),
            energyText: `+${joinMeasurement(measureEnergy(addedKwh))}`,
            stationName,
          }
        : [];
    }),
    summaryStats: statNames.map(name => measureSummaryStat(name, input)),
    profile:
      statNames.includes('ascent') || statNames.includes('elevation') ? buildProfile(path) : [],
  };
}
