import {useMemo, useState} from 'react';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {pickDefaultMomentIds} from '@/domain/video/pickMoments';
import {MAX_VIDEO_MOMENT_COUNT, MAX_VIDEO_STAT_COUNT} from '@/domain/video/videoFormat';
import {listAvailableStats, type VideoStatName} from '@/domain/video/videoStats';
import type {MapStyle} from '@/shared/services/mapTypes';
import {useScheme} from '@/shared/theme/ThemeScope';
import {useToast} from '@/shared/ui/Toast';

export interface VideoChoices {
  mapStyle: MapStyle;
  setMapStyle: (mapStyle: MapStyle) => void;
  /** The chosen moments and stats, in display order. */
  moments: readonly MomentView[];
  statNames: readonly VideoStatName[];
  availableStatNames: readonly VideoStatName[];
  toggleMoment: (momentId: string) => void;
  toggleStat: (name: VideoStatName) => void;
}

function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** The choices outlast `view`, which reloads when the trip's `hideEnds` changes. */
export function useVideoChoices(view: TripView | null): VideoChoices {
  const showToast = useToast();
  const [mapStyle, setMapStyle] = useState<MapStyle>(useScheme() === 'dark' ? 'dark' : 'standard');
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const [chosenNames, setChosenNames] = useState<VideoStatName[] | null>(null);

  const moments = useMemo(() => {
    const all = view?.moments ?? [];
    const ids = chosenIds ?? pickDefaultMomentIds(all);
    return all.filter(({id}) => ids.includes(id));
  }, [view, chosenIds]);
  const availableStatNames = useMemo(() => (view ? listAvailableStats(view) : []), [view]);
  const statNames = useMemo(
    () =>
      availableStatNames
        .filter(name => chosenNames?.includes(name) ?? true)
        .slice(0, MAX_VIDEO_STAT_COUNT),
    [availableStatNames, chosenNames],
  );

  function toggleMoment(momentId: string): void {
    const ids = toggleItem(
      moments.map(({id}) => id),
      momentId,
    );
    if (ids.length > MAX_VIDEO_MOMENT_COUNT) {
      showToast({
        message: `A video has room for ${MAX_VIDEO_MOMENT_COUNT} moments. Remove one first.`,
      });
    } else {
      setChosenIds(ids);
    }
  }

  function toggleStat(name: VideoStatName): void {
    const names = toggleItem(statNames, name);
    if (names.length > MAX_VIDEO_STAT_COUNT) {
      showToast({message: `A video has room for ${MAX_VIDEO_STAT_COUNT} stats. Remove one first.`});
    } else {
      setChosenNames(names);
    }
  }

  return {mapStyle, setMapStyle, moments, statNames, availableStatNames, toggleMoment, toggleStat};
}
