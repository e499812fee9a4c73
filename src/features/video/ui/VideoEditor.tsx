import EyeOff from 'lucide-react-native/icons/eye-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {HideEndsSwitch} from '@/entities/trip/ui/HideEndsSwitch';
import type {Graphics} from '@/shared/graphics/graphics';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {useVideoMaker, type VideoMaker} from '../model/useVideoMaker';
import type {Composition} from '../render/frameContext';
import {CreatePanel, FinishedPanel, ProgressPanel} from './ExportPanels';
import {PreviewSkeleton} from './PreviewFrame';
import {SnapshotMap} from './SnapshotMap';
import {VideoOptions} from './VideoOptions';
import {VideoPlayer} from './VideoPlayer';

function ExportPanel({
  maker,
  composition,
}: {
  maker: VideoMaker;
  composition: Composition;
}): ReactElement {
  const {state, start, cancel, edit} = maker.videoExport;
  switch (state.status) {
    case 'editing':
      return (
        <CreatePanel
          durationS={composition.storyboard.timeline.durationS}
          failure={state.failure}
          isDisabled={maker.isLoading}
          onCreate={() => void start(composition)}
        />
      );
    case 'rendering':
      return <ProgressPanel percent={state.percent} onCancel={cancel} />;
    case 'finished':
      return <FinishedPanel title={composition.storyboard.title} onEdit={edit} />;
  }
}

function NoRouteState({tripId, hideEnds}: {tripId: string; hideEnds: boolean}): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow p-4">
      {hideEnds ? (
        <EmptyState
          icon={EyeOff}
          title="No route left to show"
          message="This trip is too short for a video while its start and finish are hidden."
        />
      ) : (
        <EmptyState
          icon={RouteOff}
          title="No route to show"
          message="This trip didn't cover any distance."
        />
      )}
      <Card>
        <HideEndsSwitch tripId={tripId} />
      </Card>
    </ScrollView>
  );
}

export function VideoEditor({
  tripId,
  graphics,
}: {
  tripId: string;
  graphics: Graphics;
}): ReactElement {
  const maker = useVideoMaker(tripId, graphics);
  const {view, error, composition, background} = maker;
  const exportState = maker.videoExport.state;
  if (error) {
    return <ErrorState title="We can't make this video" message={error} onRetry={maker.retry} />;
  }
  if (view && !composition) {
    return <NoRouteState tripId={tripId} hideEnds={maker.hideEnds} />;
  }
  return (
    <View className="flex-1 overflow-hidden">
      {background.capture && <SnapshotMap capture={background.capture} />}
      <View className="flex-1 bg-background">
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-4 px-4 pb-3">
          {composition ? (
            <VideoPlayer
              graphics={graphics}
              composition={composition}
              exportState={exportState}
              isLoadingMap={background.status === 'loading'}
            />
          ) : (
            <PreviewSkeleton />
          )}
          {exportState.status === 'editing' && (
            <>
              <VideoOptions maker={maker} />
              <Card>
                <HideEndsSwitch tripId={tripId} />
              </Card>
            </>
          )}
        </ScrollView>
        {composition && (
          <View className="gap-2 border-t border-divider px-4 py-3">
            <ExportPanel maker={maker} composition={composition} />
          </View>
        )}
      </View>
    </View>
  );
}
