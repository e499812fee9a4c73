import {buildChargeStop, buildMoment, buildTrip, START_TIME} from '../../tests/support/builders';
import type {ChargeStop} from '../energy/chargeStop';
import type {Moment} from '../moments/moment';
import {buildTripView, type TripPart} from './buildTripView';

const HOUR_MS = 3_600_000;

/** An hour due north along longitude `lon`, from latitude 0 to 1, counted as 1,000 m. */
function buildPart(id: string, startAt: number, lon: number): TripPart {
  const sample = {lon, altM: null, speedMps: 1, isAfterGap: false};
  const segment = [
    {...sample, lat: 0, t: startAt, distanceM: 0},
    {...sample, lat: 1, t: startAt + HOUR_MS, distanceM: 1_000},
  ];
  return {
    trip: buildTrip({id, activity: 'driving', summary: {startAt, distanceM: 1_000}}),
    route: {segments: [segment], stops: [], slopes: []},
  };
}

const parts = [
  buildPart('trip-1', START_TIME, 0),
  buildPart('trip-2', START_TIME + 2 * HOUR_MS, 5),
];

function buildJourneyView(moments: Moment[], chargeStops: ChargeStop[] = []) {
  return buildTripView(
    buildTrip({id: 'journey', source: 'combined'}),
    parts,
    moments,
    chargeStops,
    () => 'uri',
  );
}

function locateMoment(overrides: Partial<Moment>) {
  return buildJourneyView([buildMoment(overrides)]).moments[0].location;
}

test("a journey's stats are the sums of its parts", () => {
  expect(buildJourneyView([]).stats.distanceM).toBe(2_000);
});

test('a moment without a placement is located by its time', () => {
  expect(locateMoment({takenAt: START_TIME + HOUR_MS / 2})).toMatchObject({
    lat: 0.5,
    distanceM: 500,
  });
});

test('a moment taken between two parts has no location', () => {
  expect(locateMoment({takenAt: START_TIME + 1.5 * HOUR_MS})).toBeNull();
});

test('a moment placed by time has no location once its time is trimmed off', () => {
  expect(
    locateMoment({takenAt: START_TIME - 1, placement: {lat: 0, lon: 0, placedBy: 'time'}}),
  ).toBeNull();
});

test('a GPS placement keeps its position off the route', () => {
  const location = locateMoment({placement: {lat: 0.25, lon: 0.1, placedBy: 'gps'}});

  expect(location).toMatchObject({lat: 0.25, lon: 0.1, distanceM: 250});
});

test('a manual placement overrides the capture time, and counts distance across parts', () => {
  const location = locateMoment({
    tripId: 'trip-2',
    takenAt: START_TIME + 2 * HOUR_MS,
    placement: {lat: 0.75, lon: 5, placedBy: 'manual'},
  });

  expect(location?.distanceM).toBe(1_750);
});

test('lists moments in time order, without those of other trips', () => {
  const view = buildJourneyView([
    buildMoment({id: 'late', takenAt: START_TIME + 2_000}),
    buildMoment({id: 'other', tripId: 'trip-3'}),
    buildMoment({id: 'early', takenAt: START_TIME + 1_000}),
  ]);

  expect(view.moments.map(moment => moment.id)).toEqual(['early', 'late']);
});

test('only a charge during its trip has a location', () => {
  const view = buildJourneyView(
    [],
    [buildChargeStop(), buildChargeStop({at: START_TIME + 1.5 * HOUR_MS})],
  );

  expect(view.chargeStops.map(({location}) => location?.distanceM)).toEqual([500, undefined]);
});

test('a drive that was changed to another activity shows no charge stops', () => {
  const part = {...parts[0], trip: {...parts[0].trip, activity: 'cycling' as const}};

  expect(buildTripView(part.trip, [part], [], [buildChargeStop()], () => null).chargeStops).toEqual(
    [],
  );
});

test('a moment on an empty route has no location', () => {
  const part = {trip: buildTrip(), route: {segments: [], stops: [], slopes: []}};
  const moment = buildMoment({placement: {lat: 1, lon: 1, placedBy: 'gps'}});

  expect(buildTripView(part.trip, [part], [moment], [], () => null).moments[0].location).toBeNull();
});
