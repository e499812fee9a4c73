import {useMemo} from 'react';
import {
  isInseparable,
  MIN_ITEMIZED_ZOOM,
  type StationCluster,
} from '@/domain/stations/clusterStations';
import type {Station} from '@/domain/stations/station';
import {matchesFilter, selectConnectors} from '@/domain/stations/stationFilter';
import {useIsStatusStale} from '@/entities/station/model/useIsStatusStale';
import {useUserPosition} from '@/entities/station/model/userPosition';
import {buildStationMarker} from '@/entities/station/ui/StationPin';
import type {MapMarker} from '@/shared/services/mapTypes';
import {useScheme} from '@/shared/theme/ThemeScope';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import type {ChargingScreenModel} from '../model/useChargingScreen';
import {buildClusterMarker} from './ClusterMarker';

const MIN_CLUSTER_ZOOM_STEP = 1;

export function useMapMarkers(
  model: ChargingScreenModel,
  listStations: (stations: Station[]) => void,
): MapMarker[] {
  const {openStation} = model;
  const {clusters, filter, viewport} = model.results;
  const {showAll} = model.camera;
  const position = useUserPosition();
  const isStale = useIsStatusStale();
  const scheme = useScheme();

  const stationMarkers = useMemo(() => {
    const availableFilter = {...filter, isAvailableOnly: true};
    const isAvailable = (station: Station): boolean =>
      matchesFilter(station, availableFilter) && !isStale(station);

    function openCluster(cluster: StationCluster): void {
      if (isInseparable(cluster, viewport.zoom)) {
        listStations(cluster.stations);
      } else {
        showAll(cluster.stations, cluster.areas, viewport.zoom + MIN_CLUSTER_ZOOM_STEP);
      }
    }

    function buildMarker(cluster: StationCluster): MapMarker {
      const {station} = cluster;
      if (!station) {
        const hasAvailable =
          viewport.zoom >= MIN_ITEMIZED_ZOOM && cluster.stations.some(isAvailable);
        return buildClusterMarker(cluster, hasAvailable, () => openCluster(cluster));
      }
      return buildStationMarker(station, {
        connectors: selectConnectors(station, filter),
        isStale: isStale(station),
        scheme,
        onPress: () => openStation(station),
      });
    }

    return clusters.map(buildMarker);
  }, [clusters, filter, isStale, listStations, openStation, scheme, showAll, viewport]);

  return useMemo(() => {
    const content = <DotMarker color="userPosition" hasHalo />;
    const userMarker = position && {
      ...position,
      id: 'user',
      label: 'Your position',
      content,
      contentKey: scheme,
    };
    return userMarker ? [userMarker, ...stationMarkers] : stationMarkers;
  }, [position, scheme, stationMarkers]);
}
