import findTimeZone from '@photostructure/tz-lookup';
import type {OpeningPeriod} from '../../stations/station';
import {computePowerKw} from '../computePowerKw';
import {buildSiteId, buildTariffKey} from '../identifiers';
import {indexNewest} from '../indexNewest';
import {isKnownTimeZone} from '../localTime';
import {logSkippedRecord, parseRecord, type RecordLog} from '../recordLog';
import type {Evse, Site, SiteConnector} from '../site';
import {findAlpha2Code, isNearCountry, MAX_BORDER_DISTANCE_KM} from '../siteCountry';
import {mapConnectorType, mapStatus} from './enumerations';
import {formatAddress} from './formatAddress';
import {
  locationSchema,
  type OcpiConnector,
  type OcpiEvse,
  type OcpiLocation,
} from './locationSchema';

const UNKNOWN_OPERATOR_NAME = 'Unknown operator';

function convertConnector(
  connector: OcpiConnector | null,
  location: OcpiLocation,
  log: RecordLog,
): SiteConnector | null {
  const type = mapConnectorType(connector?.standard ?? null);
  if (!connector || !type) {
    const standard = connector?.standard ?? 'none';
    log.omittedConnectorCounts.set(standard, (log.omittedConnectorCounts.get(standard) ?? 0) + 1);
    return null;
  }
  const amperage = connector.max_amperage ?? connector.amperage;
  const tariffIds = [...(connector.tariff_ids ?? []), connector.tariff_id].filter(
    id => id !== null,
  );
  return {
    id: connector.id?.toLowerCase() ?? '',
    type,
    powerKw: computePowerKw({
      type,
      powerType: connector.power_type,
      declaredPowerW: connector.max_electric_power,
      voltage: connector.max_voltage ?? connector.voltage,
      amperage,
    }),
    maxAmperage: amperage,
    tariffKeys: tariffIds.map(tariffId => buildTariffKey(location, tariffId)),
  };
}

function convertEvse(evse: OcpiEvse, location: OcpiLocation, log: RecordLog): Evse {
  // OCPI renews a location's time with each of its EVSEs, so it dates a status that has none.
  const fallbackTime = evse.status === null ? null : location.last_updated;
  return {
    id: evse.uid.toLowerCase(),
    status: mapStatus(evse.status),
    statusAt: evse.last_updated ?? fallbackTime ?? 0,
    connectors: (evse.connectors ?? [])
      .map(connector => convertConnector(connector, location, log))
      .filter(connector => connector !== null)
      // V8 reserves 17 elements for the result of `filter`, which is 20 MB over the Dutch feed.
      .slice(),
  };
}

/** Sorts by id, so that a feed that reorders its EVSEs changes no station. */
function convertEvses(evses: OcpiEvse[], location: OcpiLocation, log: RecordLog): Evse[] {
  const newestEvses = indexNewest(
    evses.map(evse => convertEvse(evse, location, log)),
    evse => evse.id,
    evse => evse.statusAt,
  );
  return [...newestEvses.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}

function convertOpeningHours({opening_times: times}: OcpiLocation): OpeningPeriod[] | null {
  if (times?.twentyfourseven || !times?.regular_hours?.length) {
    return null;
  }
  return times.regular_hours.map(period => ({
    weekday: period.weekday,
    opensAt: period.period_begin,
    closesAt: period.period_end,
  }));
}

/** Returns the site for an OCPI 2.1.1 to 2.3.0 location, or logs the record and returns null. */
export function parseLocation(record: unknown, feedId: string, log: RecordLog): Site | null {
  const location = parseRecord(locationSchema, record, log);
  if (!location) {
    return null;
  }
  const {latitude: lat, longitude: lon} = location.coordinates;
  const country = findAlpha2Code(location.country);
  if (!country || !isNearCountry({lat, lon}, country)) {
    const reason = `${lat},${lon} is not within ${MAX_BORDER_DISTANCE_KM} km of ${location.country}`;
    logSkippedRecord(log, record, reason);
    return null;
  }
  const evses = (location.evses ?? []).filter(evse => evse !== null);
  if (location.evses?.includes(null)) {
    logSkippedRecord(log, record, 'evses: An EVSE has no valid uid or connectors');
    // A site without EVSEs would remove its station at once, but an absent one stays.
    if (evses.length === 0) {
      return null;
    }
  }
  // Several brands can share one party_id, so the operator's name identifies it.
  const operatorName =
    location.operator?.name || location.owner?.name || location.party_id || UNKNOWN_OPERATOR_NAME;
  const declaredZone = location.time_zone;
  return {
    id: buildSiteId(feedId, location, location.id),
    feedId,
    operatorId: operatorName.toLowerCase().replaceAll(' ', '-'),
    operatorName,
    name: location.name || location.address || operatorName,
    address: formatAddress(location),
    country,
    lat,
    lon,
    timeZone: declaredZone && isKnownTimeZone(declaredZone) ? declaredZone : findTimeZone(lat, lon),
    openingHours: convertOpeningHours(location),
    evses: location.publish === false ? [] : convertEvses(evses, location, log),
    updatedAt: location.last_updated ?? 0,
  };
}
