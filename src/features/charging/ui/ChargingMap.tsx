import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import type {LatLon} from '@/domain/geo/coordinates';
import {projectToView} from '@/domain/geo/mercator';
import {isInseparable, type StationCluster} from '@/domain/stations/clusterStations';
import type {Station} from '@/domain/stations/station';
import {selectConnectors} from '@/domain/stations/stationFilter';
import {useIsStatusStale} from '@/entities/station/model/useIsStatusStale';
import {useUserPosition} from '@/entities/station/model/userPosition';
import {buildStationMarker} from '@/entities/station/ui/StationPin';
import {StationRow} from '@/entities/station/ui/StationRow';
import type {MapMarker, MapStyle, MapViewport} from '@/shared/services/mapTypes';
import {useScheme} from '@/shared/theme/ThemeScope';
import {IconButton} from '@/shared/ui/IconButton';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import type {ChargingScreenModel} from '../model/useChargingScreen';
import {buildClusterMarker} from './ClusterMarker';
import {MapStyleSheet} from './MapStyleSheet';

const MIN_CLUSTER_ZOOM_STEP = 1;
const MARKER_CLEARANCE = 20;

function getOffsetFromTop(position: LatLon, {bounds, zoom}: MapViewport): number {
  const topCamera = {center: {lat: bounds.north, lon: position.lon}, zoom};
  return projectToView(position, topCamera, {width: 0, height: 0}).y;
}

interface ChargingMapProps {
  model: ChargingScreenModel;
  mapStyle: MapStyle;
  /** The height of the controls above the map. Markers would only peek out between them. */
  coveredHeight: number;
}

export function ChargingMap({model, mapStyle, coveredHeight}: ChargingMapProps): ReactElement {
  const {camera, openStation} = model;
  const {clusters, filter, viewport} = model.results;
  const {showAll} = camera;
  const [stationsToChoose, setStationsToChoose] = useState<Station[]>([]);
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);
  const position = useUserPosition();
  const isStale = useIsStatusStale();
  const scheme = useScheme();

  const markers = useMemo(() => {
    function openCluster(cluster: StationCluster): void {
      if (isInseparable(cluster, viewport.zoom)) {
        setStationsToChoose(cluster.stations);
      } else {
        showAll(cluster.stations, cluster.areas, viewport.zoom + MIN_CLUSTER_ZOOM_STEP);
      }
    }
    const stationMarkers = clusters.filter(cluster => getOffsetFromTop(cluster, viewport) >= coveredHeight + MARKER_CLEARANCE).map((cluster): MapMarker => {
      const {station} = cluster;
      return station
        ? buildStationMarker(station, {
            connectors: selectConnectors(station, filter),
            isStale: isStale(station),
            scheme,
            onPress: () => openStation(station),
          })
        : buildClusterMarker(cluster, () => openCluster(cluster));
    });
    const content = <DotMarker color="userPosition" hasHalo />;
    return position
      ? [
          {...position, id: 'user', label: 'Your position', content, contentKey: scheme},
          ...stationMarkers,
        ]
      : stationMarkers;
  }, [clusters, coveredHeight, filter, isStale, openStation, position, scheme, showAll, viewport]);

  function chooseStation(station: Station): void {
    setStationsToChoose([]);
    openStation(station);
  }

  return (
    <>
      <MapView
        mapRef={camera.mapRef}
        initialCamera={viewport}
        mapStyle={mapStyle}
        markers={markers}
        onViewportChange={camera.onViewportChange}
        onGesture={camera.onGesture}
      />
      <View className="absolute right-4 gap-2.5" style={{bottom: PANEL_OVERLAP + 20}}>
        <IconButton
          icon={Layers}
          label="Map style"
          isFloating
          onPress={() => setIsStyleSheetOpen(true)}
        />
        <IconButton
          icon={LocateFixed}
          label="Show my location"
          isFloating
          onPress={model.locateUser}
        />
      </View>
      <MapStyleSheet
        isOpen={isStyleSheetOpen}
        mapStyle={mapStyle}
        onClose={() => setIsStyleSheetOpen(false)}
      />
      <Sheet
        isOpen={stationsToChoose.length > 0}
        title={`${formatCount(stationsToChoose.length, 'station')} at this spot`}
        onClose={() => setStationsToChoose([])}>
        <View>
          {stationsToChoose.map(station => (
            <StationRow
              key={station.id}
              station={station}
              filter={filter}
              onPress={() => chooseStation(station)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
