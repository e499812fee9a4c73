import {parseLocation} from '@/domain/feeds/ocpi/parseLocation';
import {createRecordLog} from '@/domain/feeds/recordLog';
import type {Site} from '@/domain/feeds/site';

const LAST_UPDATED = '2026-09-12T08:00:00Z';
const PARTY = {country_code: 'CH', party_id: 'ALP'};

export function buildOcpiConnector(overrides: object = {}) {
  return {
    id: '1',
    standard: 'IEC_62196_T2',
    power_type: 'AC_3_PHASE',
    max_voltage: 230,
    max_amperage: 32,
    tariff_ids: ['t1'],
    ...overrides,
  };
}

export function buildOcpiEvse(overrides: object = {}) {
  return {
    uid: 'e1',
    status: 'AVAILABLE',
    connectors: [buildOcpiConnector()],
    last_updated: LAST_UPDATED,
    ...overrides,
  };
}

export function buildOcpiLocation(overrides: object = {}) {
  return {
    ...PARTY,
    id: 'loc1',
    publish: true,
    name: 'Riverside Hub',
    address: 'Uferstrasse 12',
    postal_code: '6003',
    city: 'Luzern',
    country: 'CHE',
    coordinates: {latitude: '47.05', longitude: '8.3'},
    time_zone: 'Europe/Zurich',
    operator: {name: 'Alpine Charge'},
    evses: [buildOcpiEvse()],
    last_updated: LAST_UPDATED,
    ...overrides,
  };
}

export function buildEnergyElement(price: number | null, restrictions: object | null = null) {
  return {price_components: [{type: 'ENERGY', price, vat: 0}], restrictions};
}

export function buildOcpiTariff(overrides: object = {}) {
  return {
    ...PARTY,
    id: 't1',
    currency: 'CHF',
    elements: [buildEnergyElement(0.5)],
    last_updated: LAST_UPDATED,
    ...overrides,
  };
}

/** Returns the site `feed_ch_alp_loc1`, built from an OCPI location with `overrides`. */
export function buildSite(overrides: object = {}): Site {
  return parseLocation(buildOcpiLocation(overrides), 'feed', createRecordLog())!;
}
