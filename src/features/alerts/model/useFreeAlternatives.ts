import {useEffect, useState} from 'react';
import {computeDistanceM} from '@/domain/geo/coordinates';
import type {ConnectorType, Station} from '@/domain/stations/station';
import {matchesFilter} from '@/domain/stations/stationFilter';
import {findStationsNear} from '@/entities/station/model/findStationsNear';
import {useIsStatusStale} from '@/entities/station/model/useIsStatusStale';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {useAppContainer} from '@/shared/container/useAppContainer';

const ALTERNATIVE_RADIUS_M = 15_000;
const MAX_ALTERNATIVE_COUNT = 3;

interface Alternative {
  station: Station;
  /** The distance from the station that has the alert. */
  distanceM: number;
}

/** Returns the nearest other stations where `connectorType` is free, or null while loading. */
export function useFreeAlternatives(
  {id, lat, lon}: Station,
  connectorType: ConnectorType,
): Alternative[] | null {
  const container = useAppContainer();
  const tiles = useStationCache(state => state.tiles);
  const isStatusStale = useIsStatusStale();
  const [nearbyStations, setNearbyStations] = useState<Station[] | null>(null);

  useEffect(() => {
    void findStationsNear(container, {lat, lon}, ALTERNATIVE_RADIUS_M).then(setNearbyStations);
  }, [container, lat, lon, tiles]);

  const filter = {connectorTypes: [connectorType], isAvailableOnly: true};
  return (
    nearbyStations &&
    nearbyStations
      .filter(other => other.id !== id && matchesFilter(other, filter) && !isStatusStale(other))
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map(station => ({station, distanceM: computeDistanceM({lat, lon}, station)}))
  );
}
