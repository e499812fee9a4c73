import {buildTrip} from '../../tests/support/builders';
import type {Trip} from '../trips/trip';
import {findPersonalBests} from './personalBests';

function findHolders(trips: Trip[]) {
  return Object.fromEntries(findPersonalBests(trips).map(({kind, trip}) => [kind, trip.id]));
}

test('finds the trip that holds each record', () => {
  const trips = [
    buildTrip({id: 'far', summary: {distanceM: 50_000, movingTimeS: 9_000}}),
    buildTrip({id: 'slow', summary: {movingTimeS: 10_000}}),
    buildTrip({id: 'steep', summary: {ascentM: 900}}),
    buildTrip({id: 'fast', summary: {movingTimeS: 2_000}}),
  ];

  expect(findHolders(trips)).toEqual({
    distance: 'far',
    movingTime: 'slow',
    ascent: 'steep',
    averageSpeed: 'fast',
  });
});

test('driving has no speed record', () => {
  expect(findHolders([buildTrip({activity: 'driving'})])).not.toHaveProperty('averageSpeed');
});

test('a speed record needs at least 1 km', () => {
  const trips = [
    buildTrip({id: 'sprint', summary: {distanceM: 999, movingTimeS: 60}}),
    buildTrip({id: 'kilometre', summary: {distanceM: 1_000, movingTimeS: 300}}),
  ];

  expect(findHolders(trips).averageSpeed).toBe('kilometre');
});

test('the earlier trip keeps a tie', () => {
  const trips = [buildTrip({id: 'later'}), buildTrip({id: 'earlier', summary: {startAt: 0}})];

  expect(findHolders(trips).distance).toBe('earlier');
});

test('a figure of zero is no record', () => {
  const trip = buildTrip({summary: {ascentM: 0, movingTimeS: 0}});

  expect(findHolders([trip])).toEqual({distance: 'trip-1'});
});
