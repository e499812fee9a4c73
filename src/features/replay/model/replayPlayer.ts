import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  getPlaybackDurationMs,
  getTripTime,
  type ReplaySpeed,
  type ReplayTimeline,
} from '@/domain/replay/replayTimeline';
import {locateAtTime} from '@/domain/route/locateOnRoute';
import type {Route, RouteSample} from '@/domain/track/track';

export interface ReplayPosition {
  /** From 0 to 1. */
  fraction: number;
  sample: RouteSample;
}

export interface ReplayState {
  /** Changes on every frame. Only imperative listeners read it, never a component. */
  position: ReplayPosition;
  /** Follows `position` a few times a second, for text and map lines. */
  displayedPosition: ReplayPosition;
  speed: ReplaySpeed;
  isPlaying: boolean;
  isScrubbing: boolean;
}

export interface ReplayPlayer {
  store: StoreApi<ReplayState>;
  timeline: ReplayTimeline;
  /** Moves on by `elapsedMs` of real time. */
  advance: (elapsedMs: number) => void;
  seek: (fraction: number) => void;
  /** Starts over when the replay is at its end. */
  togglePlaying: () => void;
  setSpeed: (speed: ReplaySpeed) => void;
  setIsScrubbing: (isScrubbing: boolean) => void;
}

const DISPLAY_INTERVAL_MS = 200;

export function createReplayPlayer(
  route: Route,
  timeline: ReplayTimeline,
  isPlaying: boolean,
): ReplayPlayer {
  function locate(fraction: number): ReplayPosition {
    return {fraction, sample: locateAtTime(route, getTripTime(timeline, fraction))!};
  }

  const store = createStore<ReplayState>(() => ({
    position: locate(0),
    displayedPosition: locate(0),
    speed: 'minute',
    isPlaying,
    isScrubbing: false,
  }));
  let sinceDisplayMs = 0;

  function seek(fraction: number): void {
    const position = locate(fraction);
    sinceDisplayMs = 0;
    store.setState({position, displayedPosition: position});
  }

  function advance(elapsedMs: number): void {
    const {position, speed} = store.getState();
    const fraction = position.fraction + elapsedMs / getPlaybackDurationMs(timeline, speed);
    sinceDisplayMs += elapsedMs;
    if (fraction >= 1) {
      seek(1);
      store.setState({isPlaying: false});
    } else if (sinceDisplayMs >= DISPLAY_INTERVAL_MS) {
      seek(fraction);
    } else {
      store.setState({position: locate(fraction)});
    }
  }

  function togglePlaying(): void {
    const state = store.getState();
    const {fraction} = state.position;
    seek(!state.isPlaying && fraction === 1 ? 0 : fraction);
    store.setState({isPlaying: !state.isPlaying});
  }

  return {
    store,
    timeline,
    advance,
    seek,
    togglePlaying,
    setSpeed: speed => store.setState({speed}),
    setIsScrubbing: isScrubbing => store.setState({isScrubbing}),
  };
}
