import type {Connector, Station} from '../stations/station';
import {buildTariffKey} from './identifiers';
import {indexNewest} from './indexNewest';
import {getLocalTime, type LocalTime} from './localTime';
import type {OcpiTariff} from './ocpi/tariffSchema';
import {resolveTariff} from './resolveTariff';
import type {BatteryLevel, Evse, Site} from './site';

interface StationSources {
  sites: Iterable<Site>;
  tariffs: OcpiTariff[];
  batteryLevels: BatteryLevel[];
}

/** Returns a station for each site that has an active connector, with the prices at `time`. */
export function buildStations(sources: StationSources, time: number): Station[] {
  const tariffsByKey = indexNewest(
    sources.tariffs,
    tariff => buildTariffKey(tariff, tariff.id),
    tariff => tariff.last_updated ?? 0,
  );
  const batteryPcts = new Map(
    sources.batteryLevels.map(level => [
      `${level.siteId}/${level.evseId}/${level.connectorId}`,
      level.batteryPct,
    ]),
  );
  const localTimes = new Map<string, LocalTime>();

  function buildConnectors(site: Site, {id: evseId, status, connectors}: Evse): Connector[] {
    if (status === 'inactive') {
      return [];
    }
    const localTime = localTimes.get(site.timeZone) ?? getLocalTime(time, site.timeZone);
    localTimes.set(site.timeZone, localTime);
    return connectors.map((connector, index) => {
      const tariffs = connector.tariffKeys.flatMap(key => tariffsByKey.get(key) ?? []);
      const batteryPct = batteryPcts.get(`${site.id}/${evseId}/${connector.id}`) ?? null;
      return {
        // A feed's own connector ids may be absent or repeated.
        id: `${evseId}/${index + 1}`,
        evseId,
        type: connector.type,
        powerKw: connector.powerKw,
        status,
        tariff: resolveTariff(tariffs, {time, localTime, connector}),
        vehicleBatteryPct: status === 'occupied' ? batteryPct : null,
      };
    });
  }

  function buildStation(site: Site): Station {
    const changeTime = Math.max(site.updatedAt, ...site.evses.map(evse => evse.statusAt));
    return {
      id: site.id,
      feedId: site.feedId,
      operatorId: site.operatorId,
      operatorName: site.operatorName,
      name: site.name,
      address: site.address,
      country: site.country,
      lat: site.lat,
      lon: site.lon,
      openingHours: site.openingHours,
      connectors: site.evses.flatMap(evse => buildConnectors(site, evse)),
      updatedAt: new Date(changeTime).toISOString(),
    };
  }

  return Array.from(sources.sites, buildStation).filter(station => station.connectors.length > 0);
}
