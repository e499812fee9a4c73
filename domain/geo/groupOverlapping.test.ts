import {groupOverlapping} from './groupOverlapping';

// A degree of longitude is 23 points wide at zoom 5, and 46 at zoom 6.
const items = [0, 1, 2].map(lon => ({lat: 0, lon}));

test.each([
  [4, [[0, 1, 2]]],
  [5, [[0, 1], [2]]],
  [6, [[0], [1], [2]]],
])('at zoom %i, markers of 40 points form the groups %j', (zoom, expected) => {
  const groups = groupOverlapping(items, zoom, 40);

  expect(groups.map(group => group.map(item => item.lon))).toEqual(expected);
});
