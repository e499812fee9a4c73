import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {LatLon} from '@/domain/geo/coordinates';
import {projectToView} from '@/domain/geo/mercator';
import {clusterStations, type StationCluster} from '@/domain/stations/clusterStations';
import type {Station} from '@/domain/stations/station';
import type {StationFilter} from '@/domain/stations/stationFilter';
import {findNearestStations, selectStation} from '@/domain/stations/stationSelection';
import {containsPosition, intersectsBounds} from '@/domain/stations/tileGeometry';
import {useIsDisconnected, useIsStatusStale} from '@/entities/station/model/useIsStatusStale';
import {useUserPosition} from '@/entities/station/model/userPosition';
import {useAppContainer} from '@/shared/container/useAppContainer';
import type {MapViewport} from '@/shared/services/mapTypes';
import {getStationSync} from './stationSync';
import {useFavoriteStations, type FavoriteStations} from './useFavoriteStations';
import {useHomeCountry} from './useHomeCountry';
import {useNarrowedStations} from './useNarrowedStations';
import {useStationFilter} from './useStationFilter';
import {useStationMatcher, type StationMatcher} from './useStationMatcher';
import {useViewportTiles} from './useViewportTiles';

const NO_FILTER: StationFilter = {};
/** How far a marker reaches above its position. */
const MARKER_HEIGHT = 24;

export interface StationCriteria {
  /** Trimmed. */
  query: string;
  isFavoritesOnly: boolean;
  viewport: MapViewport;
  /** The height of the controls above the map. Markers under them would only be clutter. */
  controlsHeight: number;
  isScreenFocused: boolean;
}

export interface StationResults extends StationCriteria {
  /** The filter that the results follow. Favorites follow none. */
  filter: StationFilter;
  matcher: StationMatcher;
  /** What lists are sorted from: the user when in view, else the map's centre. */
  origin: LatLon;
  isOriginUser: boolean;
  favorites: FavoriteStations;
  /** The search results or the favorites; null while the user browses every station. */
  narrowedStations: Station[] | null;
  clusters: StationCluster[];
  visibleCount: number;
  nearestStation: Station | undefined;
  /** A station whose status is unavailable, when the banner should say so. */
  staleStation: Station | undefined;
  isIncomplete: boolean;
  isCovered: boolean;
}

function getOffsetFromTop(position: LatLon, {bounds, zoom}: MapViewport): number {
  const topCamera = {center: {lat: bounds.north, lon: position.lon}, zoom};
  return projectToView(position, topCamera, {width: 0, height: 0}).y;
}

export function useStationResults(criteria: StationCriteria): StationResults {
  const {query, isFavoritesOnly, viewport, controlsHeight, isScreenFocused} = criteria;
  const {filter, labels} = useStationFilter();
  const matcher = useStationMatcher(filter);
  const position = useUserPosition();
  const isStale = useIsStatusStale();
  const isDisconnected = useIsDisconnected();
  const staleFeedIds = useStore(getStationSync(useAppContainer()).staleFeeds, state => state.ids);
  const favorites = useFavoriteStations(isFavoritesOnly && isScreenFocused);
  const tiles = useViewportTiles({viewport, isScreenFocused, isFiltered: labels.length > 0});
  const {nearbyTiles, overviewTiles, isIncomplete} = tiles;

  const isOriginUser = position !== null && containsPosition(viewport.bounds, position);
  const origin = isOriginUser ? position : viewport.center;
  useHomeCountry(isOriginUser && !isIncomplete ? position : null);
  const {stations: narrowedStations, isSearching} = useNarrowedStations({
    query,
    favorites: isFavoritesOnly ? favorites.stations : null,
    origin,
    matcher,
  });

  const selections = useMemo(
    () => narrowedStations?.map(selectStation) ?? nearbyTiles.map(matcher.selectMatches),
    [matcher, narrowedStations, nearbyTiles],
  );
  const showsOverview = narrowedStations === null && !isDisconnected;
  const clusters = useMemo(
    () =>
      clusterStations(selections, showsOverview ? overviewTiles : [], viewport).filter(
        cluster => getOffsetFromTop(cluster, viewport) >= controlsHeight + MARKER_HEIGHT,
      ),
    [controlsHeight, overviewTiles, selections, showsOverview, viewport],
  );
  const nearestStation = useMemo(
    () => (narrowedStations ?? findNearestStations(selections, origin, 1)).at(0),
    [narrowedStations, origin, selections],
  );

  // Online, a status that is merely waiting for its refresh is greyed without the banner.
  const representatives = narrowedStations?.length
    ? narrowedStations
    : nearbyTiles
        .filter(tile => isDisconnected || intersectsBounds(tile.bounds, viewport.bounds))
        .map(tile => tile.stations[0]);

  return {
    ...criteria,
    filter: isFavoritesOnly ? NO_FILTER : filter,
    matcher,
    origin,
    isOriginUser,
    favorites,
    narrowedStations,
    clusters,
    nearestStation,
    visibleCount: clusters
      .filter(cluster => containsPosition(viewport.bounds, cluster))
      .reduce((sum, cluster) => sum + cluster.count, 0),
    staleStation: representatives.find(
      station => isDisconnected || (staleFeedIds.includes(station.feedId) && isStale(station)),
    ),
    isIncomplete: isIncomplete || isSearching,
    isCovered: tiles.isCovered,
  };
}
