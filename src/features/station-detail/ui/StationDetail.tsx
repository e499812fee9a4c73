import Heart from 'lucide-react-native/icons/heart';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {computeBounds} from '@/domain/geo/coordinates';
import type {Station} from '@/domain/stations/station';
import {useStation} from '@/entities/station/model/useStation';
import {buildStationMarker} from '@/entities/station/ui/StationPin';
import {useScheme} from '@/shared/theme/ThemeScope';
import {IconButton} from '@/shared/ui/IconButton';
import {MapPanelLayout} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';
import {Screen} from '@/shared/ui/Screen';
import {useFavorite} from '../model/useFavorite';
import {MissingStation} from './MissingStation';
import {StationContent} from './StationContent';

const PANEL_FRACTION = 0.76;
/** The pin stands above its position, so the position sits below the middle of the map. */
const PIN_PADDING = {top: 56, right: 0, bottom: 0, left: 0};

interface StationDetailProps {
  stationId: string;
  renderAlertButton: (station: Station) => ReactNode;
  renderAlertCard: (station: Station) => ReactNode;
}

function StationMap({station, isStale}: {station: Station; isStale: boolean}): ReactElement {
  const scheme = useScheme();
  const markers = useMemo(
    () => [buildStationMarker(station, {connectors: station.connectors, isStale, scheme})],
    [isStale, scheme, station],
  );
  return (
    <MapView markers={markers} fittedBounds={computeBounds([station])} fitPadding={PIN_PADDING} />
  );
}

export function StationDetail({
  stationId,
  renderAlertButton,
  renderAlertCard,
}: StationDetailProps): ReactElement {
  const result = useStation(stationId);
  const {station} = result;
  const favorite = useFavorite(stationId, station);

  if (!station) {
    return (
      <Screen title="Station">
        <MissingStation result={result} favorite={favorite} />
      </Screen>
    );
  }
  return (
    <MapPanelLayout
      panelFraction={PANEL_FRACTION}
      map={<StationMap station={station} isStale={result.isStale} />}
      actions={
        <IconButton
          isFloating
          icon={Heart}
          label={favorite.isFavorite ? 'Remove from favorites' : 'Add to favorites'}
          isFilled={favorite.isFavorite}
          color={favorite.isFavorite ? 'destructive' : 'foreground'}
          onPress={favorite.toggleFavorite}
        />
      }>
      <StationContent
        {...result}
        station={station}
        alertButton={renderAlertButton(station)}
        alertCard={renderAlertCard(station)}
      />
    </MapPanelLayout>
  );
}
