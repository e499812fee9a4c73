import fc from 'fast-check';
import {generateTrack} from '../../dev/routes/generateTrack';
import {buildChargeStop, buildMoment, buildTrip, START_TIME} from '../../tests/support/builders';
import {
  buildTrack,
  extractPositions,
  findLeaks,
  HOME,
  offsetFromHome,
  STRAIGHT_CORNERS,
} from '../../tests/support/hiddenEnds';
import {computeBounds, computeDistanceM} from '../geo/coordinates';
import type {Moment} from '../moments/moment';
import {decodePreviewRoute} from '../track/previewRoute';
import {summarizeTrack} from '../track/summarizeTrack';
import type {Track} from '../track/track';
import {buildTripOutline} from './buildTripOutline';
import {redactTrip, redactTripInSteps, type TripContents} from './redactTrip';

const HOUR_MS = 3_600_000;

function buildPart(track: Track, id = 'trip-1') {
  const {summary} = summarizeTrack(track, 'walking', 'r1');
  return {trip: buildTrip({id, activity: 'walking', summary}), track};
}

/** Redacts a 2 km walk north from home at 2 m/s, overridden by `contents`. */
function redactWalk(contents: Partial<TripContents> = {}) {
  const parts = contents.parts ?? [buildPart(buildTrack(STRAIGHT_CORNERS))];
  return redactTrip(
    {trip: parts[0].trip, parts, moments: [], chargeStops: [], ...contents},
    () => 'photo-uri',
  );
}

function redactDriveCharges(track: Track, chargeStops: TripContents['chargeStops']) {
  const trip = {...buildPart(track).trip, activity: 'driving' as const};
  return redactWalk({parts: [{trip, track}], chargeStops}).chargeStops;
}

function getTimeAt(distanceM: number) {
  return START_TIME + distanceM * 500;
}

function buildPlacedMoment(kind: Moment['kind'], northM: number, eastM = 0) {
  const placedBy = kind === 'photo' ? 'gps' : 'manual';
  return buildMoment({kind, placement: {...offsetFromHome(northM, eastM), placedBy}});
}

test('keeps the whole route when hideEnds is off', () => {
  const part = buildPart(buildTrack(STRAIGHT_CORNERS));

  const view = redactWalk({trip: {...part.trip, hideEnds: false}, parts: [part]});

  expect(view.route.segments[0][0]).toMatchObject(HOME);
});

test('keeps the total distance of the whole trip', () => {
  expect(redactWalk().stats.distanceM).toBeCloseTo(2000, -1);
});

test('measures the route from its first visible point', () => {
  expect(redactWalk().route.segments[0][0].distanceM).toBe(0);
});

test('derives the bounds from the visible points', () => {
  const {south} = redactWalk().bounds!;

  expect(computeDistanceM(HOME, {lat: south, lon: HOME.lon})).toBeCloseTo(400, -2);
});

test('shows no route, bounds or country for a 799 m trip', () => {
  const view = redactWalk({
    parts: [
      buildPart(
        buildTrack([
          [0, 0],
          [799, 0],
        ]),
      ),
    ],
  });

  expect(view).toMatchObject({route: {segments: []}, bounds: null, countries: []});
});

test.each([
  ['at the start', buildPlacedMoment('photo', 0)],
  ['beside the first 400 m', buildPlacedMoment('photo', 300, 30)],
  ['150 m behind the start', buildPlacedMoment('photo', -150)],
  ['far from the route', buildPlacedMoment('photo', 1000, 3000)],
  ['located by a time in the last 400 m', buildMoment({kind: 'photo', takenAt: getTimeAt(1700)})],
])('a photo %s stays without its position', (_, moment) => {
  const view = redactWalk({moments: [moment]});

  expect(view.moments).toMatchObject([{imageUri: 'photo-uri', location: null}]);
});

test('a photo on the visible route keeps its position', () => {
  const view = redactWalk({moments: [buildPlacedMoment('photo', 1000)]});

  expect(view.moments[0].location).toMatchObject(offsetFromHome(1000));
});

test('a note in a hidden zone stays without its position', () => {
  const view = redactWalk({moments: [buildPlacedMoment('note', 350)]});

  expect(view.moments).toMatchObject([{caption: 'Coffee by the water', location: null}]);
});

test('a note that a trim left far from the route stays without its position', () => {
  const view = redactWalk({moments: [buildPlacedMoment('note', 1000, 3000)]});

  expect(view.moments).toMatchObject([{caption: 'Coffee by the water', location: null}]);
});

test('a place that a trim left far from the route is omitted', () => {
  expect(redactWalk({moments: [buildPlacedMoment('place', 1000, 3000)]}).moments).toEqual([]);
});

test('a place in a hidden zone is omitted', () => {
  expect(redactWalk({moments: [buildPlacedMoment('place', 350)]}).moments).toEqual([]);
});

test.each([
  ['in the first 400 m', getTimeAt(300)],
  ['before the trip', START_TIME - HOUR_MS],
])('a charge %s keeps only its energy and cost', (_, at) => {
  const chargeStops = [buildChargeStop({at, stationName: 'Our garage'})];

  expect(redactDriveCharges(buildTrack(STRAIGHT_CORNERS), chargeStops)).toEqual([
    {id: 'charge-1', addedKwh: 10, cost: 5, currency: 'EUR', stationName: null, location: null},
  ]);
});

test('a charge during a pause on the visible route keeps its station', () => {
  const track = [
    ...buildTrack([
      [0, 0],
      [1000, 0],
    ]),
    ...buildTrack(
      [
        [1000, 0],
        [2000, 0],
      ],
      START_TIME + HOUR_MS,
    ),
  ];
  const chargeStops = [buildChargeStop({stationName: 'Riverside Hub'})];

  expect(redactDriveCharges(track, chargeStops)[0].stationName).toBe('Riverside Hub');
});

test('a trip that is no longer a drive shares no charge', () => {
  expect(redactWalk({chargeStops: [buildChargeStop()]}).chargeStops).toEqual([]);
});

test('a stop in a hidden zone is omitted and not counted', () => {
  const track = buildTrack(STRAIGHT_CORNERS).map(segment =>
    segment.map((point, index) => ({...point, t: point.t + (index > 30 ? 600_000 : 0)})),
  );
  const part = buildPart(track);

  const view = redactWalk({parts: [part]});

  expect([part.trip.summary.stopCount, view.stats.stopCount, view.route.stops]).toEqual([1, 0, []]);
});

test("a journey hides one part's start where another part passes it", () => {
  const parts = [
    buildPart(buildTrack(STRAIGHT_CORNERS), 'part-1'),
    buildPart(
      buildTrack(
        [
          [0, 1500],
          [0, -1500],
        ],
        START_TIME + HOUR_MS,
      ),
      'part-2',
    ),
  ];

  const view = redactWalk({trip: buildTrip({source: 'combined'}), parts});

  expect(view.route.segments).toHaveLength(3);
});

test('no position of a random journey with moments and charges lies in a hidden zone', () => {
  const offset = fc.integer({min: -900, max: 900});
  const corners = fc
    .array(fc.tuple(offset, offset), {minLength: 1, maxLength: 4})
    .map(others => [[-1000, 0], ...others]);
  const pointIndexes = fc.array(fc.nat(), {minLength: 8, maxLength: 8});
  fc.assert(
    fc.property(
      fc.array(corners, {minLength: 1, maxLength: 2}),
      pointIndexes,
      (routes, indexes) => {
        const tracks = routes.map((route, index) =>
          buildTrack(route, START_TIME + index * 5 * HOUR_MS),
        );
        const points = indexes.map(index => tracks[0][0][index % tracks[0][0].length]);
        const moments = points.flatMap(({lat, lon, t}, index) => [
          buildMoment({id: `time-${index}`, kind: 'photo', takenAt: t}),
          buildMoment({id: `gps-${index}`, kind: 'photo', placement: {lat, lon, placedBy: 'gps'}}),
          buildMoment({
            id: `place-${index}`,
            kind: 'place',
            placement: {lat, lon, placedBy: 'manual'},
          }),
        ]);

        const view = redactWalk({
          trip: buildTrip({id: 'journey', source: 'combined'}),
          parts: tracks.map((track, index) => buildPart(track, `trip-${index + 1}`)),
          moments,
          chargeStops: points.map(({t}) => buildChargeStop({at: t})),
        });

        const thumbnail = decodePreviewRoute(buildTripOutline(view).previewRoute).flat();
        expect(
          findLeaks([...extractPositions(JSON.stringify(view)), ...thumbnail], tracks),
        ).toEqual([]);
        expect(view.bounds).toEqual(computeBounds(view.route.segments.flat()));
      },
    ),
    {seed: 8, numRuns: 30},
  );
});

describe('a trip of 12,000 points', () => {
  const track = generateTrack({
    waypoints: [
      {lat: 47.4, lon: 8.5},
      {lat: 49, lon: 8.5},
    ],
    speedMps: 10,
    pointCount: 12_000,
    startAt: START_TIME,
  });
  const trip = buildTrip({activity: 'driving', summary: {distanceM: 120_000}});
  const contents = {trip, parts: [{trip, track}], moments: [], chargeStops: []};

  test.each([true, false])('can be interrupted with hideEnds %s', hideEnds => {
    const steps = redactTripInSteps({...contents, trip: {...trip, hideEnds}}, () => null);

    expect([...steps].length).toBeGreaterThanOrEqual(4);
  });

  test('lists each country once, in order of first visit', () => {
    expect(redactTrip(contents, () => null).countries).toEqual(['CH', 'DE']);
  });
});
