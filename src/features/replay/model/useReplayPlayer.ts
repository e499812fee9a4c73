import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';
import type {ReplayTimeline} from '@/domain/replay/replayTimeline';
import type {Route} from '@/domain/track/track';
import {useIsForeground} from '@/shared/container/useAppContainer';
import {useAnimationFrames} from '@/shared/lib/useAnimationFrames';
import {createReplayPlayer, type ReplayPlayer} from './replayPlayer';

/** Returns a player that starts by itself, and runs only while its screen is visible. */
export function useReplayPlayer(route: Route, timeline: ReplayTimeline): ReplayPlayer {
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const player = useMemo(
    () => createReplayPlayer(route, timeline, !isMotionReduced),
    [route, timeline, isMotionReduced],
  );
  const isAdvancing = useStore(player.store, state => state.isPlaying && !state.isScrubbing);
  useAnimationFrames(isAdvancing && isFocused && isForeground, player.advance);
  return player;
}
