import {useEffect, useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {DecodedTile} from '@/domain/stations/decodeTile';
import {isSameArea, selectNearbyTiles, selectViewportTiles} from '@/domain/stations/planTiles';
import type {TileSummary} from '@/domain/stations/tile';
import {computeBoundsDistanceM, intersectsBounds} from '@/domain/stations/tileGeometry';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {getStationSync, type MapDemand} from './stationSync';

/** A view this close to a tile counts as a gap between stations, not as a region without a feed. */
const MAX_COVERAGE_GAP_M = 25_000;

export interface ViewportTiles {
  /** The loaded tiles in view and the few nearest ones. */
  nearbyTiles: DecodedTile[];
  /** The tiles of a wide view that are drawn from the manifest's counts alone. */
  overviewTiles: TileSummary[];
  /** Whether the manifest, or a tile that the view needs, has not arrived. */
  isIncomplete: boolean;
  /** False when the manifest has no tile in or near the view. */
  isCovered: boolean;
}

/** Returns the previous array while its items are the same, so that distant tiles redraw nothing. */
function useStableItems<T>(items: T[]): T[] {
  return useShallow((value: T[]) => value)(items);
}

/** Runs the station sync for the map's viewport, and returns what the cache has of it. */
export function useViewportTiles({
  viewport,
  isFiltered,
  isScreenFocused,
}: MapDemand): ViewportTiles {
  const sync = getStationSync(useAppContainer());
  const tiles = useStationCache(state => state.tiles);
  const manifestTiles = useStationCache(state => state.manifest?.tiles);

  useEffect(() => sync.start(), [sync]);
  useEffect(
    () => void sync.setDemand({viewport, isFiltered, isScreenFocused}),
    [isFiltered, isScreenFocused, sync, viewport],
  );

  const result = useMemo((): ViewportTiles => {
    const nearbyTiles = selectNearbyTiles([...tiles.values()], viewport);
    if (!manifestTiles) {
      return {nearbyTiles, overviewTiles: [], isIncomplete: true, isCovered: true};
    }
    const manifestIds = new Set(manifestTiles.map(tile => tile.id));
    const replacedTiles = nearbyTiles.filter(tile => !manifestIds.has(tile.id));
    const isMissing = ({id}: TileSummary): boolean =>
      !tiles.has(id) && !replacedTiles.some(tile => isSameArea(id, tile.id));
    const neededTiles = selectViewportTiles(manifestTiles, viewport, isFiltered);
    const visibleTiles = manifestTiles.filter(tile =>
      intersectsBounds(tile.bounds, viewport.bounds),
    );
    return {
      nearbyTiles,
      overviewTiles: visibleTiles.filter(tile => isMissing(tile) && !neededTiles.includes(tile)),
      isIncomplete: neededTiles.some(isMissing),
      isCovered:
        visibleTiles.length > 0 ||
        neededTiles.some(
          tile => computeBoundsDistanceM(tile.bounds, viewport.center) <= MAX_COVERAGE_GAP_M,
        ),
    };
  }, [isFiltered, manifestTiles, tiles, viewport]);

  return {
    ...result,
    nearbyTiles: useStableItems(result.nearbyTiles),
    overviewTiles: useStableItems(result.overviewTiles),
  };
}
