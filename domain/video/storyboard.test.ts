import {buildPhotoView, buildStoryboardFor, buildView} from '../../tests/support/playbackBuilders';

test('moments without a location keep their order in time', () => {
  const moments = [
    buildPhotoView('departure', null),
    buildPhotoView('pass', 3000),
    buildPhotoView('hotel', null),
    buildPhotoView('lake', 8000),
    buildPhotoView('arrival', null),
  ];

  const storyboard = buildStoryboardFor(buildView({moments}));

  expect(storyboard.moments.map(({caption, progress}) => [caption, progress.toFixed(1)])).toEqual([
    ['departure', '0.0'],
    ['pass', '0.3'],
    ['hotel', '0.3'],
    ['lake', '0.8'],
    ['arrival', '1.0'],
  ]);
});
