import {buildTrip, START_TIME} from '../../tests/support/builders';
import {encodePreviewRoute} from '../track/previewRoute';
import {findPartForPhoto, placeByTime} from './placePhoto';

describe('placeByTime', () => {
  const buildPoint = (t: number, lat: number) => ({
    t,
    lat,
    lon: 8,
    altM: null,
    speedMps: null,
    accuracyM: null,
  });
  const track = [[buildPoint(1_000, 1), buildPoint(2_000, 2)], [buildPoint(9_000, 3)]];

  test.each([
    [1_000, 1],
    [1_600, 2],
    [5_000, 2],
    [6_000, 3],
    [9_000, 3],
  ])('takes the point nearest to time %i', (takenAt, expectedLat) => {
    expect(placeByTime(track, takenAt)).toEqual({lat: expectedLat, lon: 8, placedBy: 'time'});
  });

  test.each([999, 9_001])('does not place time %i, which is outside the trip', takenAt => {
    expect(placeByTime(track, takenAt)).toBeNull();
  });
});

describe('findPartForPhoto', () => {
  const buildLine = (lon: number) =>
    encodePreviewRoute([
      [
        {lat: 47, lon},
        {lat: 47.1, lon},
      ],
    ]);
  const parts = [
    buildTrip({id: 'first', summary: {previewRoute: buildLine(8)}}),
    buildTrip({
      id: 'second',
      summary: {
        startAt: START_TIME + 86_400_000,
        utcOffsetMinutes: -600,
        previewRoute: buildLine(9),
      },
    }),
  ];
  const noMetadata = {position: null, localTime: null, utcOffsetMinutes: null};

  test("reads the capture time at each part's own UTC offset", () => {
    const localTime = Date.parse('2026-09-12T22:10:00Z');

    expect(findPartForPhoto(parts, {...noMetadata, localTime}).id).toBe('second');
  });

  test('uses the position when there is no capture time', () => {
    expect(findPartForPhoto(parts, {...noMetadata, position: {lat: 47, lon: 8.9}}).id).toBe(
      'second',
    );
  });

  test('takes the first part for a photo without metadata', () => {
    expect(findPartForPhoto(parts, noMetadata).id).toBe('first');
  });
});
