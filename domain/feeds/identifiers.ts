/** The operator of an OCPI object. Version 2.1.1 sends neither field. */
interface Party {
  country_code?: string | null;
  party_id?: string | null;
}

function escapeIdPart(part: string): string {
  return part
    .toLowerCase()
    .replace(/[^a-z0-9-]/g, character => `.${character.charCodeAt(0).toString(16)}.`);
}

/** Returns an id that is case-insensitive, and safe in a URL path and as a Firestore document id. */
export function buildSiteId(feedId: string, party: Party, locationId: string): string {
  return [feedId, party.country_code ?? '', party.party_id ?? '', locationId]
    .map(escapeIdPart)
    .join('_');
}

/** A tariff id is unique only within its operator. */
export function buildTariffKey(party: Party, tariffId: string): string {
  return [party.country_code, party.party_id, tariffId].join('*').toLowerCase();
}
