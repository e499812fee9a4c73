import {RADIANS_PER_DEGREE, type LatLon} from '../../../domain/geo/coordinates';
import type {
  Connector,
  ConnectorStatus,
  ConnectorType,
  OpeningPeriod,
  Station,
  Tariff,
} from '../../../domain/stations/station';
import {createSeededRandom} from '../../routes/seededRandom';
import {COUNTRY_PROFILES} from './countryProfiles';
import {TOWNS, type Town} from './towns';

type Random = () => number;
type EvseModel = [type: ConnectorType, powerKw: number][];

const KM_PER_DEGREE = 111.2;
const GENERATED_AT = '2026-09-12T08:00:00.000Z';
const FAST_POWER_KW = 50;

// A value's share of the stations follows from how often it is listed.
const AC_22: EvseModel = [['Type2', 22]];
const AC_11: EvseModel = [['Type2', 11]];
const STATION_LAYOUTS: EvseModel[][] = [
  [AC_22],
  [AC_22],
  [AC_22],
  [AC_11],
  [AC_11],
  [AC_11, [['Type2', 3.7]]],
  [[['CCS2', 22]], AC_22],
  [[['CCS2', 150]], AC_22],
  [[['CCS2', 150]]],
  [[['CCS2', 300]]],
  [
    [
      ['CCS2', 50],
      ['CHAdeMO', 50],
    ],
    AC_22,
  ],
  [[['Tesla', 150]], [['CCS2', 250]]],
  [[['GB/T', 60]], AC_11],
];
const STATUS_SHARES: [ConnectorStatus, number][] = [
  ['available', 12],
  ['occupied', 6],
  ['offline', 1],
  ['unknown', 1],
];
const WEIGHTED_STATUSES = STATUS_SHARES.flatMap(([status, share]) => Array(share).fill(status));
const WEIGHTED_TOWNS = TOWNS.flatMap(town => Array<Town>(town.weight).fill(town));
const SHOP_HOURS: OpeningPeriod[] = [1, 2, 3, 4, 5, 6].map(weekday => ({
  weekday,
  opensAt: '07:00',
  closesAt: weekday === 6 ? '18:00' : '21:00',
}));

function pickItem<Item>(items: Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}

function pickInteger(min: number, max: number, random: Random): number {
  return min + Math.floor(random() * (max - min + 1));
}

function generatePosition(town: Town, radiusKm: number, random: Random): LatLon {
  const offsetDegrees = (radiusKm * random() ** 0.75) / KM_PER_DEGREE;
  const angle = 2 * Math.PI * random();
  const lonOffset = (offsetDegrees * Math.cos(angle)) / Math.cos(town.lat * RADIANS_PER_DEGREE);
  return {
    lat: Number((town.lat + offsetDegrees * Math.sin(angle)).toFixed(6)),
    lon: Number((town.lon + lonOffset).toFixed(6)),
  };
}

function generateTariff(powerKw: number, currency: string, priceLevel: number): Tariff | null {
  if (priceLevel < 0.08) {
    return null;
  }
  const cents = (powerKw >= FAST_POWER_KW ? 52 : 32) + Math.floor(priceLevel * 20);
  const isFree = priceLevel < 0.11 && powerKw < FAST_POWER_KW;
  return {
    pricePerKwh: isFree ? 0 : cents / 100,
    currency,
    hasOtherFees: priceLevel > 0.8,
    isBeforeTax: false,
  };
}

function generateConnectors(currency: string, random: Random): Connector[] {
  const priceLevel = random();
  const evses = pickItem(STATION_LAYOUTS, random).flatMap(model =>
    Array<EvseModel>(pickInteger(1, 4, random)).fill(model),
  );
  return evses.flatMap((model, evseIndex) => {
    const evseId = `e${evseIndex + 1}`;
    const status: ConnectorStatus = pickItem(WEIGHTED_STATUSES, random);
    return model.map(([type, powerKw], index) => {
      const reportsBattery = status === 'occupied' && powerKw >= FAST_POWER_KW && index === 0;
      return {
        id: `${evseId}/${index + 1}`,
        evseId,
        type,
        powerKw,
        status,
        tariff: generateTariff(powerKw, currency, priceLevel),
        vehicleBatteryPct: reportsBattery ? pickInteger(12, 92, random) : null,
      };
    });
  });
}

function generateStation(id: string, stationCount: number, random: Random): Station {
  const town = pickItem(WEIGHTED_TOWNS, random);
  const profile = COUNTRY_PROFILES[town.country];
  const street = pickItem(profile.streetStarts, random) + pickItem(profile.streetEndings, random);
  const postalCode = String(town.postalCode + pickInteger(0, 40, random));
  const operatorName = pickItem(profile.operatorNames, random);
  // Towns grow with their station count, which keeps the density realistic.
  const radiusKm = 0.3 * Math.sqrt((stationCount * town.weight) / WEIGHTED_TOWNS.length);
  return {
    id,
    feedId: 'demo',
    operatorId: operatorName.toLowerCase().replaceAll(' ', '-'),
    operatorName,
    name: `${pickItem(profile.venues, random)} ${street}`,
    address: `${street} ${pickInteger(1, 120, random)}, ${postalCode.padStart(profile.postalCodeLength, '0')} ${town.name}`,
    country: town.country,
    ...generatePosition(town, radiusKm, random),
    openingHours: random() < 0.12 ? SHOP_HOURS : null,
    connectors: generateConnectors(profile.currency, random),
    updatedAt: GENERATED_AT,
  };
}

/** Returns `count` invented stations around European towns; the same `seed` gives the same ones. */
export function generateStations(count: number, seed: number): Station[] {
  const random = createSeededRandom(seed);
  return Array.from({length: count}, (_, index) => generateStation(`s${index + 1}`, count, random));
}
