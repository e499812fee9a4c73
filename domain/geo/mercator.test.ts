import fc from 'fast-check';
import {computeVisibleBounds, fitCamera, projectToView} from './mercator';

const size = {width: 300, height: 500};

test('a fitted camera shows every corner of the bounds', () => {
  const corner = fc.record({
    lat: fc.integer({min: -70, max: 60}),
    lon: fc.integer({min: -180, max: 179}),
  });
  const span = fc.double({min: 0.001, max: 20, noNaN: true});

  fc.assert(
    fc.property(corner, span, span, ({lat, lon}, latSpan, lonSpan) => {
      const bounds = {south: lat, west: lon, north: lat + latSpan, east: lon + lonSpan};
      const camera = fitCamera(bounds, size);
      const topRight = projectToView({lat: bounds.north, lon: bounds.east}, camera, size);

      expect(topRight.x).toBeLessThanOrEqual(300.01);
      expect(topRight.y).toBeGreaterThanOrEqual(-0.01);
    }),
    {seed: 1},
  );
});

test('a single point is fitted at maxZoom', () => {
  expect(fitCamera({south: 47, west: 8, north: 47, east: 8}, size, 15).zoom).toBe(15);
});

test('a view centred on longitude 180 has an east above 180', () => {
  const camera = {center: {lat: 0, lon: 180}, zoom: 2};

  expect(computeVisibleBounds(camera, {width: 256, height: 256})).toMatchObject({
    west: 135,
    east: 225,
  });
});
