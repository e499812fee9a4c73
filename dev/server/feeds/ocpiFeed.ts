/** The fields of OCPI records that the feed server reads; other fields are served unchanged. */
export interface OcpiRecord {
  country_code: string;
  party_id: string;
  last_updated: string;
  [field: string]: unknown;
}

export interface EvseRecord {
  uid: string;
  status: string;
  last_updated: string;
  [field: string]: unknown;
}

export interface LocationRecord extends OcpiRecord {
  id: string;
  evses: EvseRecord[];
}

export interface StatusRecord extends OcpiRecord {
  location_id: string;
  evse_uid: string;
  status: string;
}

/** The mutable data of a simulated operator. */
export interface OcpiFeed {
  locations: LocationRecord[];
  tariffs: OcpiRecord[];
  sessions: OcpiRecord[];
}

export function setEvseStatus(
  location: LocationRecord,
  evse: EvseRecord,
  status: string,
  time: number,
): void {
  evse.status = status;
  evse.last_updated = new Date(time).toISOString();
  location.last_updated = evse.last_updated;
}

export function listStatuses({locations}: OcpiFeed): StatusRecord[] {
  return locations.flatMap(location =>
    location.evses.map(evse => ({
      country_code: location.country_code,
      party_id: location.party_id,
      location_id: location.id,
      evse_uid: evse.uid,
      status: evse.status,
      last_updated: evse.last_updated,
    })),
  );
}

/** Overwrites the status of each EVSE that has a record in `statuses`. */
export function applyStatuses({locations}: OcpiFeed, statuses: StatusRecord[]): void {
  const recordsByKey = new Map(
    statuses.map(record => [`${record.party_id}/${record.location_id}/${record.evse_uid}`, record]),
  );
  for (const location of locations) {
    for (const evse of location.evses) {
      const record = recordsByKey.get(`${location.party_id}/${location.id}/${evse.uid}`);
      evse.status = record?.status ?? evse.status;
      evse.last_updated = record?.last_updated ?? evse.last_updated;
    }
  }
}
