import type {TripView} from '@/domain/trips/tripView';
import {useRedactedTripView} from '@/entities/trip/model/useRedactedTripView';
import {useRepositories} from '@/shared/container/useAppContainer';
import type {Graphics} from '@/shared/graphics/graphics';
import {useRecord} from '@/shared/storage/useRecords';
import {useComposition, type CompositionState} from './useComposition';
import {useVideoChoices, type VideoChoices} from './useVideoChoices';
import {useVideoExport, type VideoExport} from './useVideoExport';

export interface VideoMaker extends CompositionState {
  view: TripView | null;
  error: string | null;
  retry: () => void;
  choices: VideoChoices;
  hideEnds: boolean;
  videoExport: VideoExport;
}

export function useVideoMaker(tripId: string, graphics: Graphics): VideoMaker {
  const {trips} = useRepositories();
  const trip = useRecord(trips, tripId);
  const redacted = useRedactedTripView(tripId);
  const videoExport = useVideoExport(graphics);

  // A sync must not replace the view, and with it the loaded images, under a running export.
  const exported = videoExport.state.status === 'editing' ? null : videoExport.state.composition;
  const view = exported?.storyboard.view ?? redacted.view;
  const choices = useVideoChoices(view);
  const compositionState = useComposition(graphics, view, choices);

  return {
    ...compositionState,
    composition: exported ?? compositionState.composition,
    view,
    error: view ? null : redacted.error,
    retry: redacted.retry,
    choices,
    hideEnds: trip?.hideEnds ?? true,
    videoExport,
  };
}
