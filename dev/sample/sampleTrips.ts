import type {ChargeStop} from '@/domain/energy/chargeStop';
import type {Vehicle} from '@/domain/energy/vehicle';
import type {Moment} from '@/domain/moments/moment';
import type {Trip} from '@/domain/trips/trip';
import type {TrackOptions, Waypoint} from '../routes/generateTrack';
import type {SceneName} from './landscapeScenes';

export interface SampleMoment extends Pick<Moment, 'kind' | 'caption'> {
  /** The share of the trip's duration that had passed. */
  timeFraction: number;
  picture?: readonly [scene: SceneName, seed: number];
}

/** The nth charge takes place during the nth stop of the track. */
type SampleCharge = Omit<ChargeStop, 'id' | 'tripId' | 'stationId' | 'at'>;

export interface SampleTrip {
  fields: Pick<Trip, 'id' | 'title' | 'activity'> & Partial<Trip>;
  track: TrackOptions;
  moments?: SampleMoment[];
  charges?: SampleCharge[];
}

export function toWaypoints(
  rows: [lat: number, lon: number, altM: number, stopS?: number][],
): Waypoint[] {
  return rows.map(([lat, lon, altM, stopS]) => ({lat, lon, altM, stopS}));
}

export const SAMPLE_VEHICLE: Vehicle = {
  id: 'sample-vehicle',
  name: 'Ioniq 5',
  batteryKwh: 77,
  connectorType: 'CCS2',
};

export const SAMPLE_JOURNEY = {
  id: 'sample-alps',
  title: 'Over the Alps to Cortina',
  notes: 'Three days, four passes and not one queue at a charger.',
};

const JOURNEY_PART_FIELDS = {
  activity: 'driving',
  parentJourneyId: SAMPLE_JOURNEY.id,
  vehicleId: SAMPLE_VEHICLE.id,
  batteryKwh: SAMPLE_VEHICLE.batteryKwh,
} as const;

export const SAMPLE_JOURNEY_PARTS: SampleTrip[] = [
  {
    fields: {
      ...JOURNEY_PART_FIELDS,
      id: 'sample-alps-1',
      title: 'Zürich to St. Moritz',
      batteryStartPct: 90,
      batteryEndPct: 58,
    },
    track: {
      startAt: Date.parse('2026-09-12T08:40:00+02:00'),
      speedMps: 20,
      intervalS: 15,
      waypoints: toWaypoints([
        [47.3667, 8.5303, 410],
        [47.19, 8.78, 430],
        [47.1, 9.15, 440],
        [47.01, 9.51, 510, 1320],
        [46.85, 9.52, 590],
        [46.66, 9.58, 860],
        [46.472, 9.728, 2284, 900],
        [46.498, 9.839, 1820],
      ]),
    },
    moments: [
      {
        kind: 'photo',
        caption: 'First snow across the lake',
        timeFraction: 0.2,
        picture: ['alpineLake', 4],
      },
      {kind: 'place', caption: 'Julier Pass', timeFraction: 0.9},
    ],
    charges: [
      {
        stationName: 'Heidiland Hub',
        addedKwh: 15.4,
        cost: 9.1,
        currency: 'CHF',
        batteryBeforePct: 65,
        batteryAfterPct: 85,
      },
    ],
  },
  {
    fields: {
      ...JOURNEY_PART_FIELDS,
      id: 'sample-alps-2',
      title: 'St. Moritz to Bolzano',
      batteryStartPct: 58,
      batteryEndPct: 71,
    },
    track: {
      startAt: Date.parse('2026-09-13T09:15:00+02:00'),
      speedMps: 16,
      intervalS: 15,
      seed: 2,
      waypoints: toWaypoints([
        [46.498, 9.839, 1820],
        [46.7, 10.094, 1470],
        [46.64, 10.292, 2149],
        [46.671, 10.553, 910, 1680],
        [46.628, 10.77, 720],
        [46.668, 11.16, 325, 2700],
        [46.498, 11.354, 262],
      ]),
    },
    moments: [
      {
        kind: 'photo',
        caption: 'A clear morning in the national park',
        timeFraction: 0.2,
        picture: ['glacier', 11],
      },
      {
        kind: 'note',
        caption: 'Apple strudel in Merano. Worth the detour, and the parking ticket.',
        timeFraction: 0.8,
      },
    ],
    charges: [
      {
        stationName: 'Valley Park',
        addedKwh: 29.3,
        cost: 17.3,
        currency: 'EUR',
        batteryBeforePct: 47,
        batteryAfterPct: 85,
      },
    ],
  },
  {
    fields: {
      ...JOURNEY_PART_FIELDS,
      id: 'sample-alps-3',
      title: 'Bolzano to Cortina',
      batteryStartPct: 71,
      batteryEndPct: 48,
    },
    track: {
      startAt: Date.parse('2026-09-14T16:30:00+02:00'),
      speedMps: 12,
      intervalS: 15,
      seed: 3,
      waypoints: toWaypoints([
        [46.498, 11.354, 262],
        [46.6, 11.53, 470],
        [46.575, 11.672, 1230],
        [46.55, 11.809, 2121, 780],
        [46.58, 11.9, 1430],
        [46.519, 12.009, 2105],
        [46.537, 12.139, 1224],
      ]),
    },
    moments: [
      {
        kind: 'photo',
        caption: 'Last light on the Dolomites',
        timeFraction: 0.72,
        picture: ['sunrise', 9],
      },
    ],
  },
];
