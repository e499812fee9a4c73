import {array, boolean, number, object, string, type ObjectSchema} from 'yup';
import type {UtcOffsetChange} from '../format/dates';
import {boundsSchema, type Bounds} from '../geo/coordinates';
import {MAX_NOTES_LENGTH, MAX_TITLE_LENGTH} from '../limits';

export const ACTIVITIES = ['driving', 'cycling', 'running', 'walking', 'hiking'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const VISIBILITIES = ['private', 'friends', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

const TRIP_STATES = ['recording', 'paused', 'finished'] as const;
const TRIP_SOURCES = ['recorded', 'health', 'gpx', 'combined'] as const;

export interface TripStats {
  distanceM: number;
  movingTimeS: number;
  maxSpeedMps: number;
  ascentM: number;
  descentM: number;
  stopCount: number;
}

/** Everything derived from the track. One field of the trip, so sync never mixes two revisions. */
export interface TripSummary extends TripStats {
  startAt: number;
  /** Equals `startAt` until the trip is finished. */
  endAt: number;
  timeZone: string;
  utcOffsetMinutes: number;
  /** Derived from a journey's parts by `resolveJourney`, and never stored. */
  utcOffsetChanges?: UtcOffsetChange[];
  /** ISO 3166-1 alpha-2 codes in order of first visit. */
  countries: string[];
  bounds: Bounds | null;
  /** The simplified route for thumbnails: one encoded polyline per segment. */
  previewRoute: string[];
  /** Identifies the set of track chunks. Trimming writes a new revision. */
  trackRevision: string;
  chunkCount: number;
  pointCount: number;
}

/** A journey is a trip whose `source` is `combined`. It has no track; its parts refer to it. */
export interface Trip {
  id: string;
  title: string;
  notes: string;
  activity: Activity;
  state: (typeof TRIP_STATES)[number];
  source: (typeof TRIP_SOURCES)[number];
  summary: TripSummary;
  visibility: Visibility;
  hideEnds: boolean;
  parentJourneyId: string | null;
  vehicleId: string | null;
  /** The vehicle's capacity at the time of the trip. */
  batteryKwh: number | null;
  batteryStartPct: number | null;
  batteryEndPct: number | null;
}

export const batteryPctSchema = number().min(0).max(100).nullable().defined();
const quantitySchema = number().min(0).required();

const tripSummarySchema: ObjectSchema<Omit<TripSummary, 'utcOffsetChanges'>> = object({
  distanceM: quantitySchema,
  movingTimeS: quantitySchema,
  maxSpeedMps: quantitySchema,
  ascentM: quantitySchema,
  descentM: quantitySchema,
  stopCount: quantitySchema,
  startAt: number().required(),
  endAt: number().required(),
  timeZone: string().required(),
  utcOffsetMinutes: number().required(),
  countries: array(string().length(2).required()).required(),
  bounds: boundsSchema.nullable().defined(),
  previewRoute: array(string().defined()).required(),
  trackRevision: string().required(),
  chunkCount: quantitySchema,
  pointCount: quantitySchema,
});

export const tripSchema: ObjectSchema<Trip> = object({
  id: string().required(),
  title: string().max(MAX_TITLE_LENGTH).required(),
  notes: string().max(MAX_NOTES_LENGTH).defined(),
  activity: string().oneOf(ACTIVITIES).required(),
  state: string().oneOf(TRIP_STATES).required(),
  source: string().oneOf(TRIP_SOURCES).required(),
  summary: tripSummarySchema.required(),
  visibility: string().oneOf(VISIBILITIES).required(),
  hideEnds: boolean().required(),
  parentJourneyId: string().nullable().defined(),
  vehicleId: string().nullable().defined(),
  batteryKwh: number().positive().nullable().defined(),
  batteryStartPct: batteryPctSchema,
  batteryEndPct: batteryPctSchema,
});

type RequiredTripFields = Pick<Trip, 'id' | 'title' | 'activity' | 'source' | 'summary'>;

/** Returns a finished, private trip with hidden ends, overridden by `fields`. */
export function createTrip(fields: RequiredTripFields & Partial<Trip>): Trip {
  return {
    notes: '',
    state: 'finished',
    visibility: 'private',
    hideEnds: true,
    parentJourneyId: null,
    vehicleId: null,
    batteryKwh: null,
    batteryStartPct: null,
    batteryEndPct: null,
    ...fields,
  };
}
