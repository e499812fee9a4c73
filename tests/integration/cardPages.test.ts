import type {CardCursor, CardPage, SharedTripCard} from '@/domain/sharing/sharedTrip';
import {generateTrack} from '../../dev/routes/generateTrack';
import {storeRecord, storeTrip} from '../../dev/seed/storeTrip';
import {START_TIME} from '../support/builders';
import {buildTrack, STRAIGHT_CORNERS} from '../support/hiddenEnds';
import {createMember, listTripIds, type Member} from '../support/sharingUsers';
import {storeFriends, storePublicTrips} from '../support/storeCommunity';
import {startTestBackend, type TestBackend} from '../support/testBackend';

let backend: TestBackend;
let member: Member;

function useNewBackend() {
  beforeAll(async () => {
    backend = await startTestBackend();
    member = await createMember(backend);
  });
  afterAll(() => backend.stop());
}

describe('with 200 friends and 210 trips', () => {
  useNewBackend();
  beforeAll(async () => {
    await storeFriends(backend.dependencies.firestore, member.userId, 200);
    await storePublicTrips(backend.dependencies.firestore, {from: 0, to: 210}, 200);
  });

  test('the feed pages through every trip once, newest first', async () => {
    const cards: SharedTripCard[] = [];
    let cursor: CardCursor | null = null;
    do {
      const page: CardPage = (await member.client.post('/cards/feed', {cursor})).data;
      cards.push(...page.cards);
      cursor = page.nextCursor;
    } while (cursor);

    const startTimes = cards.map(card => card.startAt);
    expect([cards.length, new Set(cards.map(card => card.id)).size]).toEqual([210, 210]);
    expect(startTimes).toEqual([...startTimes].sort((a, b) => b - a));
  });

  test('Discover continues at its cursor', async () => {
    const {data} = await backend.guest.post<CardPage>('/cards/discover', {});

    const nextIds = await listTripIds(backend.guest, 'discover', {cursor: data.nextCursor});

    expect([data.cards.at(-1)!.id, nextIds[0]]).toEqual(['trip190', 'trip189']);
  });
});

describe('with a walk in Zürich and a ride in Munich', () => {
  useNewBackend();
  beforeAll(async () => {
    const ride = generateTrack({
      waypoints: [
        {lat: 48.1, lon: 11.5},
        {lat: 48.3, lon: 11.5},
      ],
      startAt: START_TIME + 3_600_000,
      speedMps: 6,
      intervalS: 20,
    });
    const fields = {title: 'Trip', visibility: 'public'} as const;
    await storeTrip(backend.dependencies, member.userId, ride, {
      ...fields,
      id: 'ride',
      activity: 'cycling',
    });
    await storeTrip(backend.dependencies, member.userId, buildTrack(STRAIGHT_CORNERS), {
      ...fields,
      id: 'walk',
      activity: 'walking',
    });
  });

  test.each([
    [{}, ['ride', 'walk']],
    [{activity: 'walking'}, ['walk']],
    [{distanceBand: 'medium'}, ['ride']],
    [{country: 'CH'}, ['walk']],
    [{area: {south: 48, west: 11, north: 48.5, east: 12}}, ['ride']],
    [{activity: 'cycling', country: 'CH'}, []],
  ])('Discover with %j lists %j', async (filter, expected) => {
    expect(await listTripIds(backend.guest, 'discover', filter)).toEqual(expected);
  });

  test.each([
    [{activity: 'flying'}],
    [{area: {south: 'x'}}],
    [{cursor: {startAt: 1, cardId: 'a/b'}}],
  ])('Discover with %j is a 400', async filter => {
    expect((await backend.guest.post('/cards/discover', filter)).status).toBe(400);
  });

  test('reporting a trip twice stores one report, with the later reason', async () => {
    const reporter = await createMember(backend);
    const path = `/trips/${member.userId}/walk/reports`;

    await reporter.client.post(path, {reason: 'spam'});
    await reporter.client.post(path, {reason: 'privacy'});

    const {docs} = await backend.dependencies.firestore.collection('reports').get();
    expect(docs.map(doc => doc.get('reason'))).toEqual(['privacy']);
  });

  test('a trip whose track is incomplete is left out, and the page still loads', async () => {
    const fields = {
      id: 'broken',
      title: 'Trip',
      activity: 'running',
      visibility: 'public',
    } as const;
    const trip = await storeTrip(
      backend.dependencies,
      member.userId,
      buildTrack(STRAIGHT_CORNERS),
      fields,
    );
    await storeRecord(backend.dependencies, member.userId, 'trips', {
      ...trip,
      summary: {...trip.summary, chunkCount: 2},
    });

    expect(await listTripIds(backend.guest, 'discover')).toEqual(['ride', 'walk']);
  });
});
