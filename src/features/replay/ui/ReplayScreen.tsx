import RouteOff from 'lucide-react-native/icons/route-off';
import X from 'lucide-react-native/icons/x';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {buildReplayChart} from '@/domain/replay/replayChart';
import {buildReplayTimeline, type ReplayTimeline} from '@/domain/replay/replayTimeline';
import type {TripView} from '@/domain/trips/tripView';
import {useTripView} from '@/entities/trip/model/useTripView';
import type {ScreenProps} from '@/shared/navigation/routes';
import {floatingShadow} from '@/shared/theme/shadows';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {FocusedStatusBar} from '@/shared/ui/FocusedStatusBar';
import {IconButton} from '@/shared/ui/IconButton';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {useReplayPlayer} from '../model/useReplayPlayer';
import {MomentPopup} from './MomentPopup';
import {ReplayControls, ReplayReadout} from './ReplayControls';
import {ReplayMap} from './ReplayMap';
import {ReplayScrubber} from './ReplayScrubber';

function ReplayLayout({map, children}: {map?: ReactNode; children: ReactNode}): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  return (
    <>
      <View className="flex-1 bg-mapLand" style={{marginBottom: -PANEL_OVERLAP}}>
        {map}
      </View>
      <View
        className="gap-3 rounded-t-sheet bg-card px-4 pt-5"
        style={[floatingShadow, {paddingBottom}]}>
        {children}
      </View>
    </>
  );
}

function ReplaySkeleton(): ReactElement {
  return (
    <ReplayLayout>
      <View accessible role="progressbar" aria-label="Loading the replay" className="gap-3">
        <View className="h-[46px] w-4/5 rounded-input bg-cardMuted" />
        <View className="h-24 rounded-input bg-cardMuted" />
        <View className="size-[52px] rounded-full bg-cardMuted" />
      </View>
    </ReplayLayout>
  );
}

function Replay({view, timeline}: {view: TripView; timeline: ReplayTimeline}): ReactElement {
  const player = useReplayPlayer(view.route, timeline);
  const chart = useMemo(() => buildReplayChart(view, timeline), [view, timeline]);
  return (
    <ReplayLayout
      map={
        <>
          <ReplayMap view={view} player={player} />
          <MomentPopup moments={chart.moments} player={player} />
        </>
      }>
      <ReplayReadout view={view} player={player} />
      <ReplayScrubber view={view} chart={chart} player={player} />
      <ReplayControls player={player} />
    </ReplayLayout>
  );
}

export function ReplayScreen({route, navigation}: ScreenProps<'Replay'>): ReactElement {
  const insets = useSafeAreaInsets();
  const {view, error, retry} = useTripView(route.params.source);
  const tripRoute = view?.route;
  const timeline = useMemo(() => tripRoute && buildReplayTimeline(tripRoute), [tripRoute]);

  function renderContent(): ReactElement {
    if (error) {
      return <ErrorState title="We can't replay this trip" message={error} onRetry={retry} />;
    }
    if (!view) {
      return <ReplaySkeleton />;
    }
    return timeline ? (
      <Replay view={view} timeline={timeline} />
    ) : (
      <EmptyState
        icon={RouteOff}
        title="Nothing to replay"
        message="This trip has no route to show."
        action={{label: 'Back to the trip', onPress: navigation.goBack}}
      />
    );
  }

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <FocusedStatusBar />
      {renderContent()}
      <View className="absolute left-4" style={{top: insets.top + 10}}>
        <IconButton icon={X} label="Close" isFloating onPress={navigation.goBack} />
      </View>
    </View>
  );
}
