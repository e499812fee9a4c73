import {buildOcpiEvse, buildOcpiTariff, buildSite} from '../../tests/support/ocpiBuilders';
import {
  applyFeedUpdate,
  EMPTY_CONTENT,
  EMPTY_UPDATE,
  type FeedContent,
  type FeedUpdate,
} from './feedContent';
import {tariffSchema} from './ocpi/tariffSchema';
import type {StatusUpdate} from './site';

const SITE_ID = 'feed_ch_alp_loc1';
const LISTED_AT = Date.parse('2026-09-12T08:00:00Z');
const HOUR_MS = 3_600_000;
const WITH_SITE = {sites: [buildSite()], isComplete: true};
const WITHOUT_SITE = {sites: [buildSite({id: 'other'})], isComplete: true};

/** Applies each update the given number of hours after the site was listed. */
function applyAll(...updates: [hours: number, update: Partial<FeedUpdate>][]): FeedContent {
  return updates.reduce(
    (content, [hours, update]) =>
      applyFeedUpdate(content, {...EMPTY_UPDATE, ...update}, LISTED_AT + hours * HOUR_MS),
    EMPTY_CONTENT,
  );
}

function buildStatus(overrides: Partial<StatusUpdate> = {}): StatusUpdate {
  return {siteId: SITE_ID, evseId: 'e1', status: 'occupied', statusAt: LISTED_AT + 1, ...overrides};
}

function getStatus(content: FeedContent) {
  return content.sites.get(SITE_ID)?.evses[0].status;
}

test('a site that is absent for less than 24 hours stays', () => {
  const content = applyAll([0, WITH_SITE], [1, WITHOUT_SITE], [24.9, WITHOUT_SITE]);

  expect(content.sites.has(SITE_ID)).toBe(true);
});

test('a site is removed after 24 hours of absence from complete listings', () => {
  const content = applyAll([0, WITH_SITE], [1, WITHOUT_SITE], [2, {}], [25, WITHOUT_SITE]);

  expect(content.sites.has(SITE_ID)).toBe(false);
});

test('one absence after a long outage does not remove a site', () => {
  expect(applyAll([0, WITH_SITE], [72, WITHOUT_SITE]).sites.has(SITE_ID)).toBe(true);
});

test('a return restarts the period of absence', () => {
  const content = applyAll([0, WITH_SITE], [1, WITHOUT_SITE], [2, WITH_SITE], [30, WITHOUT_SITE]);

  expect(content.sites.has(SITE_ID)).toBe(true);
});

test('an incremental update removes nothing', () => {
  expect(applyAll([0, WITH_SITE], [1, WITHOUT_SITE], [48, {}]).sites.has(SITE_ID)).toBe(true);
});

test('the newest of two sites with one id wins', () => {
  const newer = buildSite({name: 'Newer', last_updated: '2026-09-12T09:00:00Z'});

  expect(applyAll([2, {sites: [newer, buildSite()]}]).sites.get(SITE_ID)?.name).toBe('Newer');
});

test('a newer status update replaces the listed status', () => {
  expect(getStatus(applyAll([0, WITH_SITE], [1, {statuses: [buildStatus()]}]))).toBe('occupied');
});

test('an older status update is ignored', () => {
  const statuses = [buildStatus({statusAt: LISTED_AT - 1})];

  expect(getStatus(applyAll([0, WITH_SITE], [1, {statuses}]))).toBe('available');
});

test('the stale status in a later listing does not undo a status update', () => {
  const content = applyAll([0, WITH_SITE], [1, {statuses: [buildStatus()]}], [2, WITH_SITE]);

  expect(getStatus(content)).toBe('occupied');
});

test('a status dated in the future does not block later ones', () => {
  const future = buildStatus({status: 'offline', statusAt: LISTED_AT + 1000 * HOUR_MS});

  const content = applyAll(
    [0, {...WITH_SITE, statuses: [future]}],
    [1, {statuses: [buildStatus()]}],
  );

  expect(getStatus(content)).toBe('occupied');
});

test('a status without a time of its own replaces an older one', () => {
  const evses = [buildOcpiEvse({status: 'CHARGING', last_updated: null})];
  const sites = [buildSite({evses, last_updated: '2026-09-12T09:00:00Z'})];

  expect(getStatus(applyAll([0, WITH_SITE], [2, {sites}]))).toBe('occupied');
});

test('a listing without statuses keeps the known ones', () => {
  const sites = [buildSite({evses: [buildOcpiEvse({status: null, last_updated: null})]})];

  const content = applyAll([1, {sites, statuses: [buildStatus({siteId: null})]}], [2, {sites}]);

  expect(getStatus(content)).toBe('occupied');
});

test('an update without tariffs keeps the previous ones', () => {
  const tariffs = [tariffSchema.parse(buildOcpiTariff())];

  expect(applyAll([0, {tariffs}], [1, WITH_SITE]).tariffs).toHaveLength(1);
});
