import {indexNewest} from './indexNewest';
import type {OcpiTariff} from './ocpi/tariffSchema';
import type {BatteryLevel, EvseStatus, Site, StatusUpdate} from './site';

const MAX_ABSENCE_MS = 24 * 3_600_000;

/** Everything that is known about a feed, accumulated over its polls. */
export interface FeedContent {
  sites: Map<string, Site>;
  /** When each site was first missing from a complete listing, by site id. */
  absenceTimes: Map<string, number>;
  tariffs: OcpiTariff[];
}

/** What one successful poll received. */
export interface FeedUpdate {
  sites: Site[];
  /** True when `sites` lists the whole feed, so that a missing site counts as absent. */
  isComplete: boolean;
  /** An empty list keeps the previous tariffs. */
  tariffs: OcpiTariff[];
  statuses: StatusUpdate[];
  batteryLevels: BatteryLevel[];
}

export const EMPTY_UPDATE: FeedUpdate = {
  sites: [],
  isComplete: false,
  tariffs: [],
  statuses: [],
  batteryLevels: [],
};

export const EMPTY_CONTENT: FeedContent = {sites: new Map(), absenceTimes: new Map(), tariffs: []};

function getStatusKey(siteId: string | null, evseId: string): string {
  return `${siteId ?? ''}/${evseId}`;
}

/** A stored time in the future is an operator's error, and must not block later updates. */
function selectNewerStatus(stored: EvseStatus, received: EvseStatus, time: number): EvseStatus {
  return received.statusAt >= stored.statusAt || stored.statusAt > time ? received : stored;
}

/** Returns `site` itself when no status changes, so that a national feed is not held twice. */
function mergeStatuses(
  site: Site,
  previousSite: Site | undefined,
  statuses: Map<string, StatusUpdate>,
  time: number,
): Site {
  const evses = site.evses.map(evse => {
    const stored = previousSite?.evses.find(({id}) => id === evse.id) ?? evse;
    // Digitraffic lists its EVSEs without a status.
    const listed = evse.statusAt === 0 && evse.status === 'unknown' ? stored : evse;
    const known = selectNewerStatus(stored, listed, time);
    const received =
      statuses.get(getStatusKey(site.id, evse.id)) ?? statuses.get(getStatusKey(null, evse.id));
    const {status, statusAt} = received ? selectNewerStatus(known, received, time) : known;
    return status === evse.status && statusAt === evse.statusAt
      ? evse
      : {...evse, status, statusAt};
  });
  return evses.every((evse, index) => evse === site.evses[index]) ? site : {...site, evses};
}

/** Returns `previous` with `update` applied at `time`. Neither argument is modified. */
export function applyFeedUpdate(
  previous: FeedContent,
  update: FeedUpdate,
  time: number,
): FeedContent {
  const receivedSites = indexNewest(
    update.sites,
    site => site.id,
    site => site.updatedAt,
  );
  const statuses = indexNewest(
    update.statuses,
    ({siteId, evseId}) => getStatusKey(siteId, evseId),
    ({statusAt}) => statusAt,
  );
  const sites = new Map<string, Site>();
  const absenceTimes = new Map<string, number>();

  for (const [id, site] of new Map([...previous.sites, ...receivedSites])) {
    const absenceTime = previous.absenceTimes.get(id) ?? (update.isComplete ? time : null);
    if (!receivedSites.has(id) && absenceTime !== null) {
      if (update.isComplete && time - absenceTime >= MAX_ABSENCE_MS) {
        continue;
      }
      absenceTimes.set(id, absenceTime);
    }
    sites.set(id, mergeStatuses(site, previous.sites.get(id), statuses, time));
  }
  return {
    sites,
    absenceTimes,
    tariffs: update.tariffs.length > 0 ? update.tariffs : previous.tariffs,
  };
}
