import {buildReplayTimeline} from '@/domain/replay/replayTimeline';
import {buildView} from '../../../../tests/support/playbackBuilders';
import {createReplayPlayer} from './replayPlayer';

/** A playing replay of 10 km at 10 m/s. */
function createPlayer() {
  const {route} = buildView();
  return createReplayPlayer(route, buildReplayTimeline(route)!, true);
}

test('covers half of the trip in 30 seconds by default', () => {
  const player = createPlayer();
  player.advance(30_000);
  expect(player.store.getState().position.sample.distanceM).toBe(5000);
});

test('covers 16 seconds of the trip in one second at 16×', () => {
  const player = createPlayer();
  player.setSpeed(16);
  player.advance(1000);
  expect(player.store.getState().position.sample.distanceM).toBeCloseTo(160);
});

test('changes the displayed position 5 times in 50 frames of 20 ms', () => {
  const player = createPlayer();
  const displayedPositions = new Set([player.store.getState().displayedPosition]);
  for (let frame = 0; frame < 50; frame++) {
    player.advance(20);
    displayedPositions.add(player.store.getState().displayedPosition);
  }
  expect(displayedPositions.size - 1).toBe(5);
});

test('stops at the end', () => {
  const player = createPlayer();
  player.advance(61_000);
  expect(player.store.getState()).toMatchObject({
    isPlaying: false,
    displayedPosition: {fraction: 1},
  });
});

test('starts over when played from the end', () => {
  const player = createPlayer();
  player.advance(61_000);
  player.togglePlaying();
  expect(player.store.getState()).toMatchObject({isPlaying: true, position: {fraction: 0}});
});
