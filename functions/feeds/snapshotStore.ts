import {createInterface} from 'node:readline';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {constants, createGunzip, createGzip} from 'node:zlib';
import type {CollectionReference, DocumentReference} from 'firebase-admin/firestore';
import {EMPTY_CONTENT, type FeedContent} from '../../domain/feeds/feedContent';
import type {OcpiTariff} from '../../domain/feeds/ocpi/tariffSchema';
import type {Site} from '../../domain/feeds/site';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTE_COUNT = 900_000;
const SITES_PER_LINE = 500;

/** The hash of each station's document, by id. It is null for a station that has been removed. */
export type StationHashes = Map<string, string | null>;

export interface FeedSnapshot {
  content: FeedContent;
  stationHashes: StationHashes;
}

interface HeaderLine {
  tariffs: OcpiTariff[];
  absenceTimes: [string, number][];
  stationHashes: [string, string | null][];
}

function getChunkCollection(pollState: DocumentReference): CollectionReference {
  return pollState.collection('snapshotChunks');
}

/** JSON may hold U+2028 and U+2029 unescaped, and newer versions of readline end a line there. */
function encodeLine(value: unknown): string {
  const json = JSON.stringify(value)
    .replaceAll('\u2028', '\\u2028')
    .replaceAll('\u2029', '\\u2029');
  return `${json}\n`;
}

/** Yields JSON lines, so that a national feed is never held as one string. */
function* encodeLines({content, stationHashes}: FeedSnapshot): Generator<string> {
  const header: HeaderLine = {
    tariffs: content.tariffs,
    absenceTimes: [...content.absenceTimes],
    stationHashes: [...stationHashes],
  };
  yield encodeLine(header);
  const sites = [...content.sites.values()];
  for (let index = 0; index < sites.length; index += SITES_PER_LINE) {
    yield encodeLine(sites.slice(index, index + SITES_PER_LINE));
  }
}

async function decodeLines(
  lines: AsyncIterable<string>,
  knownSites: Site[],
): Promise<FeedSnapshot> {
  const knownSitesById = new Map(knownSites.map(site => [site.id, site]));
  const sites = new Map<string, Site>();
  let header: HeaderLine | undefined;
  for await (const line of lines) {
    if (!header) {
      header = JSON.parse(line);
      continue;
    }
    for (const site of JSON.parse(line) as Site[]) {
      const knownSite = knownSitesById.get(site.id);
      const isEqual = knownSite && JSON.stringify(knownSite) === JSON.stringify(site);
      sites.set(site.id, isEqual ? knownSite : site);
    }
  }
  if (!header) {
    throw new Error('The snapshot has no header line');
  }
  return {
    content: {sites, absenceTimes: new Map(header.absenceTimes), tariffs: header.tariffs},
    stationHashes: new Map(header.stationHashes),
  };
}

export async function saveSnapshot(
  pollState: DocumentReference,
  snapshotId: string,
  snapshot: FeedSnapshot,
): Promise<void> {
  const gzip = createGzip({level: constants.Z_BEST_SPEED});
  const bytes = await buffer(Readable.from(encodeLines(snapshot), {objectMode: false}).pipe(gzip));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await getChunkCollection(pollState).add({
      snapshotId,
      offset,
      bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
    });
  }
}

/** Reuses each of `knownSites` that equals a stored site, so that a feed is not in memory twice. */
export async function loadSnapshot(
  pollState: DocumentReference,
  snapshotId: string | null,
  knownSites: Site[],
): Promise<FeedSnapshot> {
  if (snapshotId === null) {
    return {content: EMPTY_CONTENT, stationHashes: new Map()};
  }
  const {docs} = await getChunkCollection(pollState).where('snapshotId', '==', snapshotId).get();
  const chunks: Buffer[] = docs
    .sort((a, b) => a.get('offset') - b.get('offset'))
    .map(chunk => chunk.get('bytes'));
  const input = Readable.from(chunks).pipe(createGunzip());
  return decodeLines(createInterface({input}), knownSites);
}

/** Deletes the replaced snapshot, and any that an interrupted poll left behind. */
export async function deleteOtherSnapshots(
  pollState: DocumentReference,
  snapshotId: string,
): Promise<void> {
  const {docs} = await getChunkCollection(pollState).select('snapshotId').get();
  const obsoleteChunks = docs.filter(chunk => chunk.get('snapshotId') !== snapshotId);
  await Promise.all(obsoleteChunks.map(chunk => chunk.ref.delete()));
}
