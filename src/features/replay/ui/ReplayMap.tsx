import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getReplayFraction} from '@/domain/replay/replayTimeline';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {buildTripMarkers} from '@/entities/trip/ui/buildTripMarkers';
import {useMarkerZoom} from '@/entities/trip/ui/useMarkerZoom';
import type {MapMarker} from '@/shared/services/mapTypes';
import {IconButton} from '@/shared/ui/IconButton';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';
import type {ReplayPlayer} from '../model/replayPlayer';
import {POSITION_MARKER_ID, useReplayMap} from '../model/useReplayMap';

function buildMarkers(view: TripView, player: ReplayPlayer, zoom?: number): MapMarker[] {
  function seekToLocation({location}: Pick<MomentView, 'location'>): void {
    if (location) {
      player.seek(getReplayFraction(player.timeline, location.t));
    }
  }
  const {lat, lon} = player.store.getState().position.sample;
  return [
    ...buildTripMarkers(view, {
      zoom,
      onPressMoment: seekToLocation,
      onPressChargeStop: seekToLocation,
    }),
    {
      id: POSITION_MARKER_ID,
      label: 'Replay position',
      lat,
      lon,
      content: <DotMarker color="routeLine" hasHalo />,
      contentKey: POSITION_MARKER_ID,
      zIndex: 10,
    },
  ];
}

export function ReplayMap({view, player}: {view: TripView; player: ReplayPlayer}): ReactElement {
  const {top} = useSafeAreaInsets();
  const {isFollowing, toggleFollowing, ...mapProps} = useReplayMap(view, player);
  const {zoom, onViewportChange} = useMarkerZoom();
  const markers = useMemo(() => buildMarkers(view, player, zoom), [view, player, zoom]);
  return (
    <>
      <MapView
        {...mapProps}
        markers={markers}
        onViewportChange={onViewportChange}
        fitPadding={{top: top + 88, right: 44, bottom: PANEL_OVERLAP + 48, left: 44}}
        onGesture={isFollowing ? toggleFollowing : undefined}
      />
      <View className="absolute right-4" style={{top: top + 10}}>
        <IconButton
          icon={isFollowing ? Scan : LocateFixed}
          label={isFollowing ? 'Show the whole route' : 'Follow the marker'}
          isFloating
          onPress={toggleFollowing}
        />
      </View>
    </>
  );
}
