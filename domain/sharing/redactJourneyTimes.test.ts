import {buildTrip, START_TIME} from '../../tests/support/builders';
import {buildStraightTrack} from '../../tests/support/straightTrips';
import {redactTrip, type TripContents} from './redactTrip';

const SECOND_START_TIME = START_TIME + 3_600_000;

function buildPart(startAt: number, distanceM: number, utcOffsetMinutes: number) {
  return {
    trip: buildTrip({summary: {startAt, distanceM, utcOffsetMinutes}}),
    track: buildStraightTrack({startAt, distanceM}),
  };
}

function redactJourney(parts: TripContents['parts']) {
  const trip = buildTrip({id: 'journey', source: 'combined', hideEnds: true});
  return redactTrip({trip, parts, moments: [], chargeStops: []}, () => null);
}

test("the UTC offset changes at a part's first visible point, not at its hidden start", () => {
  const view = redactJourney([
    buildPart(START_TIME, 3_000, 120),
    buildPart(SECOND_START_TIME, 3_000, 60),
  ]);

  expect(view.utcOffsetChanges).toEqual([{at: view.route.segments[1][0].t, utcOffsetMinutes: 60}]);
});

test('a part that is hidden entirely leaves no UTC offset', () => {
  const view = redactJourney([
    buildPart(START_TIME, 500, 120),
    buildPart(SECOND_START_TIME, 3_000, 60),
  ]);

  expect(view).toMatchObject({utcOffsetMinutes: 60, utcOffsetChanges: []});
});
