import type {ChargeStop} from '@/domain/energy/chargeStop';
import type {Vehicle} from '@/domain/energy/vehicle';
import type {Moment} from '@/domain/moments/moment';
import type {Connector, Station} from '@/domain/stations/station';
import {createTrip, type Trip, type TripSummary} from '@/domain/trips/trip';

export const START_TIME = Date.parse('2026-09-12T08:00:00Z');

export function buildConnector(overrides: Partial<Connector> = {}): Connector {
  const id = overrides.id ?? 'c1';
  return {
    id,
    evseId: `evse-${id}`,
    type: 'CCS2',
    powerKw: 150,
    status: 'available',
    tariff: {pricePerKwh: 0.49, currency: 'EUR', hasOtherFees: false, isBeforeTax: false},
    vehicleBatteryPct: null,
    ...overrides,
  };
}

export function buildStation(overrides: Partial<Station> = {}): Station {
  return {
    id: 'station-1',
    feedId: 'feed-1',
    operatorId: 'alpine-charge',
    operatorName: 'Alpine Charge',
    name: 'Riverside Hub',
    address: 'Uferstrasse 12, 6003 Luzern',
    country: 'CH',
    lat: 47.05,
    lon: 8.3,
    openingHours: null,
    connectors: [buildConnector()],
    updatedAt: '2026-09-12T08:00:00.000Z',
    ...overrides,
  };
}

export function buildTripSummary(overrides: Partial<TripSummary> = {}): TripSummary {
  return {
    startAt: START_TIME,
    endAt: (overrides.startAt ?? START_TIME) + 3_600_000,
    timeZone: 'Europe/Zurich',
    utcOffsetMinutes: 120,
    distanceM: 20_000,
    movingTimeS: 3_000,
    maxSpeedMps: 10,
    ascentM: 100,
    descentM: 100,
    stopCount: 0,
    countries: ['CH'],
    bounds: null,
    previewRoute: [],
    trackRevision: 'r1',
    chunkCount: 0,
    pointCount: 0,
    ...overrides,
  };
}

export function buildTrip({
  summary,
  ...overrides
}: Partial<Omit<Trip, 'summary'>> & {summary?: Partial<TripSummary>} = {}): Trip {
  return createTrip({
    id: 'trip-1',
    title: 'Around the lake',
    activity: 'cycling',
    source: 'recorded',
    summary: buildTripSummary(summary),
    ...overrides,
  });
}

export function buildMoment(overrides: Partial<Moment> = {}): Moment {
  return {
    id: 'moment-1',
    tripId: 'trip-1',
    kind: 'note',
    caption: 'Coffee by the water',
    mediaUri: null,
    mediaUrl: null,
    placement: null,
    takenAt: null,
    createdAt: START_TIME,
    ...overrides,
  };
}

export function buildChargeStop(overrides: Partial<ChargeStop> = {}): ChargeStop {
  return {
    id: 'charge-1',
    tripId: 'trip-1',
    stationId: null,
    stationName: null,
    at: START_TIME + 1_800_000,
    addedKwh: 10,
    cost: 5,
    currency: 'EUR',
    batteryBeforePct: null,
    batteryAfterPct: null,
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {id: 'vehicle-1', name: 'Ioniq', batteryKwh: 60, connectorType: 'CCS2', ...overrides};
}
