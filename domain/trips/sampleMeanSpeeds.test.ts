import {sampleMeanSpeeds} from './sampleMeanSpeeds';

test('averages neighbouring speeds, with an outlier capped at maxSpeedMps', () => {
  const segment = [10, 10, 300, 10, 10, 20, 20, 20, 20, 20].map((speedMps, index) => ({
    lat: 0,
    lon: 0,
    t: index,
    distanceM: index,
    altM: null,
    speedMps,
    isAfterGap: false,
  }));

  const speeds = sampleMeanSpeeds({segments: [segment], stops: [], slopes: []}, 20, 2);

  expect(speeds).toEqual([expect.closeTo(12), expect.closeTo(20)]);
});
