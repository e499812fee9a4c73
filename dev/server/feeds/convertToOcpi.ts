import {iso1A3Code} from '@rapideditor/country-coder';
import {buildSiteId} from '../../../domain/feeds/identifiers';
import type {
  Connector,
  ConnectorStatus,
  ConnectorType,
  Station,
  Tariff,
} from '../../../domain/stations/station';
import type {EvseRecord, LocationRecord, OcpiFeed, OcpiRecord} from './ocpiFeed';

const PARTY = {country_code: 'CH', party_id: 'DEV'};

const STANDARDS: Record<ConnectorType, string> = {
  CCS2: 'IEC_62196_T2_COMBO',
  Type2: 'IEC_62196_T2',
  CHAdeMO: 'CHADEMO',
  'GB/T': 'GBT_DC',
  Tesla: 'TESLA_S',
};

const STATUSES: Record<ConnectorStatus, string> = {
  available: 'AVAILABLE',
  occupied: 'CHARGING',
  offline: 'OUTOFORDER',
  unknown: 'UNKNOWN',
};

function getTariffId({currency, pricePerKwh, hasOtherFees, isBeforeTax}: Tariff): string {
  return [currency, pricePerKwh, Number(hasOtherFees), Number(isBeforeTax)].join('-');
}

function convertTariff(tariff: Tariff, updatedAt: string): OcpiRecord {
  const energy = {type: 'ENERGY', price: tariff.pricePerKwh, step_size: 1};
  const parking = {type: 'PARKING_TIME', price: 3, step_size: 60};
  return {
    ...PARTY,
    id: getTariffId(tariff),
    currency: tariff.currency,
    type: 'AD_HOC_PAYMENT',
    tax_included: tariff.isBeforeTax ? 'NO' : 'YES',
    elements: [{price_components: tariff.hasOtherFees ? [energy, parking] : [energy]}],
    last_updated: updatedAt,
  };
}

function convertConnector({id, type, powerKw, tariff}: Connector): object {
  return {
    id,
    standard: STANDARDS[type],
    power_type: type === 'Type2' ? 'AC_3_PHASE' : 'DC',
    max_electric_power: powerKw === null ? null : Math.round(powerKw * 1000),
    tariff_ids: tariff ? [getTariffId(tariff)] : [],
  };
}

function convertEvses({connectors, updatedAt}: Station): EvseRecord[] {
  return [...new Set(connectors.map(connector => connector.evseId))].map(uid => {
    const evseConnectors = connectors.filter(connector => connector.evseId === uid);
    return {
      uid,
      status: STATUSES[evseConnectors[0].status],
      connectors: evseConnectors.map(convertConnector),
      last_updated: updatedAt,
    };
  });
}

function convertLocation(station: Station): LocationRecord {
  const [, street, postalCode, city] = /^(.*?)(?:, (\d+) (.+))?$/.exec(station.address)!;
  return {
    ...PARTY,
    id: station.id,
    publish: true,
    name: station.name,
    address: street,
    postal_code: postalCode,
    city,
    country: iso1A3Code(station.country),
    coordinates: {latitude: String(station.lat), longitude: String(station.lon)},
    operator: {name: station.operatorName},
    opening_times: {
      twentyfourseven: station.openingHours === null,
      regular_hours: station.openingHours?.map(({weekday, opensAt, closesAt}) => ({
        weekday,
        period_begin: opensAt,
        period_end: closesAt,
      })),
    },
    evses: convertEvses(station),
    last_updated: station.updatedAt,
  };
}

function convertSessions({id, connectors, updatedAt}: Station): OcpiRecord[] {
  return connectors
    .filter(connector => connector.vehicleBatteryPct !== null)
    .map(connector => ({
      ...PARTY,
      id: `${id}-${connector.id}`,
      location_id: id,
      evse_uid: connector.evseId,
      connector_id: connector.id,
      status: 'ACTIVE',
      charging_periods: [
        {
          start_date_time: updatedAt,
          dimensions: [{type: 'STATE_OF_CHARGE', volume: connector.vehicleBatteryPct}],
        },
      ],
      last_updated: updatedAt,
    }));
}

/** Returns the OCPI records from which the poller rebuilds `stations`, each updated at `time`. */
export function convertToOcpi(stations: Station[], time: number): OcpiFeed {
  const updatedAt = new Date(time).toISOString();
  const updatedStations = stations.map(station => ({...station, updatedAt}));
  const tariffs = stations.flatMap(({connectors}) =>
    connectors.flatMap(({tariff}) => tariff ?? []),
  );
  const uniqueTariffs = new Map(tariffs.map(tariff => [getTariffId(tariff), tariff]));
  return {
    locations: updatedStations.map(convertLocation),
    tariffs: [...uniqueTariffs.values()].map(tariff => convertTariff(tariff, updatedAt)),
    sessions: updatedStations.flatMap(convertSessions),
  };
}

/** Returns the id that the poller gives to a converted station. */
export function getPolledStationId(feedId: string, stationId: string): string {
  return buildSiteId(feedId, PARTY, stationId);
}
