import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import type {Station} from '@/domain/stations/station';
import {StationRow} from '@/entities/station/ui/StationRow';
import type {MapStyle} from '@/shared/services/mapTypes';
import {IconButton} from '@/shared/ui/IconButton';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import type {ChargingScreenModel} from '../model/useChargingScreen';
import {MapStyleSheet} from './MapStyleSheet';
import {useMapMarkers} from './useMapMarkers';

interface ChargingMapProps {
  model: ChargingScreenModel;
  mapStyle: MapStyle;
}

export function ChargingMap({model, mapStyle}: ChargingMapProps): ReactElement {
  const {camera, openStation} = model;
  const {filter, viewport} = model.results;
  const [stationsToChoose, setStationsToChoose] = useState<Station[]>([]);
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);
  const markers = useMapMarkers(model, setStationsToChoose);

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
