import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {removeOverlaps, type TimedMoment} from '@/domain/replay/replayChart';
import {getReplayFraction} from '@/domain/replay/replayTimeline';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {buildTripMarkers} from '@/entities/trip/ui/buildTripMarkers';
import type {MapMarker} from '@/shared/services/mapTypes';
import {IconButton} from '@/shared/ui/IconButton';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';
import type {ReplayPlayer} from '../model/replayPlayer';
import {POSITION_MARKER_ID, useReplayMap} from '../model/useReplayMap';

/** Closer photos would hide the line. The timeline and the popup still show every moment. */
const MIN_PHOTO_GAP_FRACTION = 0.12;

interface ReplayMapProps {
  view: TripView;
  moments: readonly TimedMoment[];
  player: ReplayPlayer;
}

function buildMarkers({view, moments, player}: ReplayMapProps): MapMarker[] {
  function seekToLocation({location}: Pick<MomentView, 'location'>): void {
    if (location) {
      player.seek(getReplayFraction(player.timeline, location.t));
    }
  }
  const photos = removeOverlaps(
    moments.filter(({moment}) => moment.imageUri),
    MIN_PHOTO_GAP_FRACTION,
  );
  const {lat, lon} = player.store.getState().position.sample;
  return [
    ...buildTripMarkers(
      {...view, moments: photos.map(({moment}) => moment)},
      {onPressMoment: seekToLocation, onPressChargeStop: seekToLocation},
    ),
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

export function ReplayMap({view, moments, player}: ReplayMapProps): ReactElement {
  const {top} = useSafeAreaInsets();
  const {isFollowing, toggleFollowing, ...mapProps} = useReplayMap(view, player);
  const markers = useMemo(() => buildMarkers({view, moments, player}), [view, moments, player]);
  return (
    <>
      <MapView
        {...mapProps}
        markers={markers}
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
