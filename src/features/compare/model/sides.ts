import type {TripView} from '@/domain/trips/tripView';

/** A letter goes with each colour, so that colour alone never tells the trips apart. */
export const SIDES = [
  {letter: 'A', color: 'routeLine'},
  {letter: 'B', color: 'primaryAction'},
] as const;

export type Side = (typeof SIDES)[number];

/** In the order of `SIDES`. */
export type ViewPair = readonly [TripView, TripView];
