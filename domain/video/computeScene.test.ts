import fc from 'fast-check';
import {
  buildPhotoView,
  buildRoute,
  buildStoryboardFor,
  buildView,
} from '../../tests/support/playbackBuilders';
import {computeScene} from './computeScene';
import {isBlankImage} from './isBlankImage';
import {pickDefaultMomentIds} from './pickMoments';
import {listAvailableStats} from './videoStats';
import {planTimeline} from './videoTimeline';

describe('the timeline', () => {
  test('lasts 15 to 45 whole seconds for any distance and number of moments', () => {
    const progresses = fc.array(fc.double({min: 0, max: 1, noNaN: true}), {maxLength: 12});
    fc.assert(
      fc.property(fc.nat(40_000_000), progresses, (distanceM, holdProgresses) => {
        const {durationS} = planTimeline(
          distanceM,
          holdProgresses.sort((a, b) => a - b),
        );
        return Number.isInteger(durationS) && durationS >= 15 && durationS <= 45;
      }),
      {seed: 1},
    );
  });

  test.each([
    [500, 0, 15],
    [123_000, 2, 24],
    [1_595_000, 12, 45],
  ])('for %d m and %d moments lasts %d s', (distanceM, momentCount, expectedS) => {
    expect(planTimeline(distanceM, Array(momentCount).fill(0.5)).durationS).toBe(expectedS);
  });

  test('rejects a thirteenth moment', () => {
    expect(() => planTimeline(1000, Array(13).fill(0))).toThrow('at most 12 items, received 13');
  });
});

describe('a scene', () => {
  const location = {lat: 47, lon: 8, t: 0, distanceM: 2000};
  const charge = {
    id: 'charge',
    addedKwh: 20,
    cost: 9,
    currency: 'EUR',
    stationName: 'Hub',
    location,
  };
  const view = buildView({
    moments: [buildPhotoView('pass', 5000), buildPhotoView('hidden', null)],
    chargeStops: [charge, {...charge, addedKwh: 5, stationName: null, location: null}],
  });
  const storyboard = buildStoryboardFor(view, {statNames: ['distance', 'energy', 'speed']});

  test('opens with the title and the whole route', () => {
    expect(computeScene(storyboard, 0)).toMatchObject({
      titleOpacity: 1,
      routePreviewOpacity: 1,
      travelOpacity: 0,
      summaryOpacity: 0,
      viewport: {width: 1080},
    });
  });

  test('holds the marker at a photo while its card is shown', () => {
    const {card, stats} = computeScene(storyboard, 9);
    expect([card?.moment.caption, card?.scale, stats[0].value]).toEqual(['pass', 1, '5.0']);
  });

  test('shows a final photo without a location at no position', () => {
    expect(computeScene(storyboard, 17).card?.moment).toMatchObject({
      caption: 'hidden',
      position: null,
    });
  });

  test('shows a charge stop only once the marker has reached it', () => {
    expect([3, 9].map(timeS => computeScene(storyboard, timeS).chargeStops.length)).toEqual([0, 1]);
  });

  test('counts a charge without a location only at the end', () => {
    expect([3, 9, 22].map(timeS => computeScene(storyboard, timeS).stats[1].value)).toEqual([
      '0.0',
      '20.0',
      '25.0',
    ]);
  });

  test('closes with the summary over the whole route', () => {
    expect(computeScene(storyboard, 22)).toMatchObject({
      summaryOpacity: 1,
      viewport: {width: 1080},
      marker: {progress: 1},
    });
  });
});

describe('the storyboard', () => {
  test('summarises in the chosen units', () => {
    const {summaryStats} = buildStoryboardFor(buildView(), {
      units: 'imperial',
      statNames: ['distance', 'elevation', 'speed'],
    });
    expect(summaryStats).toEqual([
      {label: 'Distance', value: '6.2', unit: 'mi'},
      {label: 'Highest point', value: '1,640', unit: 'ft'},
      {label: 'Avg speed', value: '22', unit: 'mph'},
    ]);
  });

  test.each([
    [['CH'], '12 Sep 2026 · Switzerland'],
    [['CH', 'DE', 'FR'], '12 Sep 2026 · 3 countries'],
    [[], '12 Sep 2026'],
  ])('for countries %j has the subtitle %s', (countries, expected) => {
    expect(buildStoryboardFor(buildView({countries})).subtitle).toBe(expected);
  });

  test('offers no elevation stat for a route without elevation', () => {
    const view = buildView({route: buildRoute([{altM: null}])});
    expect(listAvailableStats(view)).toEqual(['distance', 'movingTime', 'speed']);
  });

  test('starts with six of 100 photos, spread over the trip', () => {
    const photos = Array.from({length: 100}, (_, index) => buildPhotoView(String(index), index));
    expect(pickDefaultMomentIds(photos)).toEqual(['8', '25', '41', '58', '75', '91']);
  });
});

describe('isBlankImage', () => {
  test('accepts a logo at the bottom of an otherwise uniform image', () => {
    expect(isBlankImage(new Uint8Array(4000).fill(200).fill(0, 3600))).toBe(true);
  });

  test('rejects an image with one road', () => {
    expect(isBlankImage(new Uint8Array(4000).fill(200).fill(255, 2000, 2040))).toBe(false);
  });
});
