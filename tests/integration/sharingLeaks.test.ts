import {computeBounds} from '@/domain/geo/coordinates';
import type {CardPage, SharedTrip} from '@/domain/sharing/sharedTrip';
import {decodePreviewRoute} from '@/domain/track/previewRoute';
import type {Track} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {storePhoto, storeRecord, storeTrip} from '../../dev/seed/storeTrip';
import {handleTripWrite} from '../../functions/sharing/sharingModule';
import {buildChargeStop, buildMoment, buildTrip, START_TIME} from '../support/builders';
import {
  buildJitterTrack,
  buildTrack,
  extractPositions,
  findLeaks,
  LOOP_CORNERS,
  STRAIGHT_CORNERS,
} from '../support/hiddenEnds';
import {createMember, encodeJpegWithExif, makeFriends, type Member} from '../support/sharingUsers';
import {startTestBackend, type TestBackend} from '../support/testBackend';

/** Every key that a non-owner may receive. A new field fails this test until it is reviewed. */
const PUBLIC_KEYS = `view owner hasHiddenEnds cards nextCursor userId displayName handle
  id title notes activity startAt endAt utcOffsetMinutes countries previewRoute position coverUri
  stats distanceM movingTimeS maxSpeedMps ascentM descentM stopCount bounds south west north east
  route segments stops slopes lat lon t altM speedMps isAfterGap
  startDistanceM lengthM elevationChangeM gradientPct moments kind caption imageUri location
  chargeStops addedKwh cost currency stationName utcOffsetChanges at`.split(/\s+/);

/** The owner's records carry this word in each value that must stay private. */
const PRIVATE_TEXT_PATTERN = /secret|@example\.com|Exif|media:|\.jpg/i;

const ROUTES: [string, Track[]][] = [
  ['a loop', [buildTrack(LOOP_CORNERS)]],
  [
    'a 799 m route',
    [
      buildTrack([
        [0, 0],
        [799, 0],
      ]),
    ],
  ],
  ['a route with jitter at the start', [buildJitterTrack()]],
  [
    'a journey',
    [
      buildTrack(STRAIGHT_CORNERS),
      buildTrack(
        [
          [0, 1500],
          [0, -1500],
        ],
        START_TIME + 7_200_000,
      ),
    ],
  ],
];

let backend: TestBackend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

/** Stores a trip with a photo, a note, a place and a charge at its start, 300 m on and its end. */
async function storePart(ownerId: string, track: Track, fields: Pick<Trip, 'id'> & Partial<Trip>) {
  const {dependencies} = backend;
  const [points] = track;
  const tripId = fields.id;
  await storeTrip(dependencies, ownerId, track, {
    title: 'Morning drive',
    activity: 'driving',
    vehicleId: 'secret-vehicle',
    batteryStartPct: 80,
    ...fields,
  });
  for (const [index, {lat, lon, t}] of [points[0], points.at(-30)!, points.at(-1)!].entries()) {
    const id = `${tripId}-${index}`;
    const placement = {lat, lon, placedBy: 'manual'} as const;
    const photo = {id, tripId, takenAt: t, placement: {lat, lon, placedBy: 'gps'} as const};
    const place = buildMoment({
      id: `p${id}`,
      tripId,
      kind: 'place',
      caption: 'Secret house',
      placement,
    });
    const charge = buildChargeStop({
      id,
      tripId,
      at: t,
      stationId: 'secret',
      stationName: 'Secret garage',
    });
    await Promise.all([
      storePhoto(dependencies, ownerId, encodeJpegWithExif(), photo),
      storeRecord(dependencies, ownerId, 'moments', buildMoment({id: `n${id}`, tripId, placement})),
      storeRecord(dependencies, ownerId, 'moments', place),
      storeRecord(dependencies, ownerId, 'chargeStops', charge),
    ]);
  }
}

async function storePublicTrip(ownerId: string, tracks: Track[], fields: Partial<Trip> = {}) {
  if (tracks.length === 1) {
    return storePart(ownerId, tracks[0], {id: 'trip', visibility: 'public', ...fields});
  }
  for (const [index, track] of tracks.entries()) {
    await storePart(ownerId, track, {
      id: `part${index}`,
      title: 'Secret part',
      parentJourneyId: 'trip',
    });
  }
  const journey = buildTrip({id: 'trip', source: 'combined', visibility: 'public'});
  await storeRecord(backend.dependencies, ownerId, 'trips', journey);
  await handleTripWrite(backend.dependencies, {userId: ownerId, tripId: 'trip'});
}

/** Requests everything that `viewer` can get of the owner's trip. */
async function collectResponses(owner: Member, viewer: Member) {
  const {url} = (await owner.client.post('/my/trips/trip/link')).data;
  const trips = await Promise.all([
    backend.guest.get<SharedTrip>(url.replace('/t/', '/links/')),
    viewer.client.get<SharedTrip>(`/trips/${owner.userId}/trip`),
  ]);
  const lists = await Promise.all([
    viewer.client.post<CardPage>('/cards/feed', {}),
    viewer.client.post<CardPage>('/cards/discover', {}),
    viewer.client.post<CardPage>('/cards/lookup', {
      trips: [{ownerId: owner.userId, tripId: 'trip'}],
    }),
  ]);
  const page = await backend.guest.get<string>(url);
  const views = trips.map(response => response.data.view);
  const cards = lists.flatMap(response => response.data.cards);
  const photoUris = [
    ...views.flatMap(view => view.moments.flatMap(moment => moment.imageUri ?? [])),
    ...cards.map(card => card.coverUri!),
  ];
  const photos = await Promise.all(
    photoUris.map(uri => backend.guest.get<Buffer>(uri, {responseType: 'arraybuffer'})),
  );
  const json = JSON.stringify([...trips, ...lists].map(response => response.data));
  const thumbnails = cards.flatMap(card => decodePreviewRoute(card.previewRoute).flat());
  return {
    all: [...trips, ...lists, page, ...photos],
    views,
    cards,
    json,
    positions: [...extractPositions(json), ...extractPositions(page.data), ...thumbnails],
    bytes: [json, page.data, ...photos.map(photo => photo.data.toString('latin1'))].join(),
  };
}

async function shareAndCollect(tracks: Track[], fields?: Partial<Trip>) {
  const [owner, viewer] = await Promise.all([createMember(backend), createMember(backend)]);
  await makeFriends(owner, viewer);
  await storePublicTrip(owner.userId, tracks, fields);
  const responses = await collectResponses(owner, viewer);
  await backend.dependencies.firestore.recursiveDelete(
    backend.dependencies.firestore.collection('tripCards'),
  );
  return responses;
}

describe.each(ROUTES)('the responses for %s', (_, tracks) => {
  let responses: Awaited<ReturnType<typeof collectResponses>>;
  beforeAll(async () => {
    responses = await shareAndCollect(tracks);
  });

  test('all succeed and list the trip', () => {
    expect(new Set(responses.all.map(response => response.status))).toEqual(new Set([200]));
    expect(responses.cards).toHaveLength(3);
  });

  test('hold no coordinate in a hidden zone', () => {
    expect(findLeaks(responses.positions, tracks)).toEqual([]);
  });

  test('have bounds of the visible points only', () => {
    for (const {bounds, route} of responses.views) {
      expect(bounds).toEqual(computeBounds(route.segments.flat()));
    }
  });

  test('hold no EXIF, e-mail address or private value', () => {
    expect(responses.bytes).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  test('hold no private field', () => {
    const keys = [...responses.json.matchAll(/"(\w+)":/g)].map(match => match[1]);

    expect(keys.filter(key => !PUBLIC_KEYS.includes(key))).toEqual([]);
  });

  test('must not be cached', () => {
    const values = responses.all.map(response => response.headers['cache-control']);

    expect(new Set(values)).toEqual(new Set(['no-store']));
  });
});

test('the inspection does find the ends of a trip whose hideEnds is off', async () => {
  const tracks = [buildTrack(LOOP_CORNERS)];

  const responses = await shareAndCollect(tracks, {hideEnds: false});

  expect(findLeaks(responses.positions, tracks)).not.toEqual([]);
  expect(responses.bytes).toMatch(PRIVATE_TEXT_PATTERN);
});
