import fc from 'fast-check';
import {
  buildRouteThrough,
  buildStoryboardFor,
  buildView,
} from '../../tests/support/playbackBuilders';
import {computeVisibleBounds} from '../geo/mercator';
import {listSnapshotCameras, projectBounds, projectToFrame} from './cameraPlan';
import {computeScene} from './computeScene';
import {FRAME, SNAPSHOT_VIEW_SIZE} from './videoFormat';

const storyboards = fc
  .record({
    scale: fc.constantFrom(0.00002, 0.001, 0.05),
    offsets: fc.uniqueArray(
      fc.tuple(fc.integer({min: -99, max: 99}), fc.integer({min: -99, max: 99})),
      {
        minLength: 2,
        maxLength: 30,
        selector: String,
      },
    ),
  })
  .map(({scale, offsets}) =>
    offsets.map(([north, east]) => ({lat: 47 + north * scale, lon: 8 + east * scale})),
  )
  .map(positions => buildStoryboardFor(buildView({route: buildRouteThrough(positions)})));

const OPTIONS = {seed: 1, numRuns: 25};
const TRAVEL_TIMES_S = Array.from({length: 41}, (_, index) => 3 + index / 4);

test('any route needs at most seven snapshots', () => {
  fc.assert(
    fc.property(storyboards, ({path, camera}) => listSnapshotCameras(path, camera).length <= 7),
    OPTIONS,
  );
});

test('the marker stays between the title and the stats', () => {
  fc.assert(
    fc.property(storyboards, storyboard =>
      TRAVEL_TIMES_S.every(timeS => {
        const {marker, viewport} = computeScene(storyboard, timeS);
        const {x, y} = projectToFrame(marker, viewport);
        return x > 40 && x < 1040 && y > 420 && y < 1400;
      }),
    ),
    OPTIONS,
  );
});

test('the bottom map layer covers the whole frame', () => {
  fc.assert(
    fc.property(storyboards, storyboard => {
      const areas = listSnapshotCameras(storyboard.path, storyboard.camera).map(camera =>
        projectBounds(storyboard.path, computeVisibleBounds(camera, SNAPSHOT_VIEW_SIZE)),
      );
      return [0, 2.5, ...TRAVEL_TIMES_S, 14, 17].every(timeS => {
        const {mapLayers, viewport} = computeScene(storyboard, timeS);
        const {x, y, width, height} = areas[mapLayers[0].snapshotIndex];
        const topLeft = projectToFrame({x, y}, viewport);
        const bottomRight = projectToFrame({x: x + width, y: y + height}, viewport);
        return (
          Math.max(
            topLeft.x,
            topLeft.y,
            FRAME.width - bottomRight.x,
            FRAME.height - bottomRight.y,
          ) < 0.5
        );
      });
    }),
    OPTIONS,
  );
});
