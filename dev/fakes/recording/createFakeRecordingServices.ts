import type {
  DocumentPicker,
  HealthSource,
  LiveActivity,
  LiveActivityContent,
  PickedDocument,
  RecordingServices,
  Workout,
} from '@/shared/services/recordingServices';
import {createSampleWorkouts} from '../../routes/sampleRoutes';
import type {FakeContext} from '../fakeContext';
import {createFakeTrackRecorder, type FakeTrackRecorder} from './fakeTrackRecorder';
import {createRoutePlayer, type RoutePlayer} from './routePlayer';

interface FakeLiveActivity extends LiveActivity {
  content: LiveActivityContent | null;
  reminderTitle: string | null;
}

interface FakeHealthSource extends HealthSource {
  /** Null simulates a phone without Apple Health. */
  workouts: Workout[] | null;
}

interface FakeDocumentPicker extends DocumentPicker {
  /** What the user picks next; null cancels. */
  document: PickedDocument | null;
}

export interface FakeRecordingServices extends RecordingServices {
  trackRecorder: FakeTrackRecorder;
  liveActivity: FakeLiveActivity;
  healthSource: FakeHealthSource;
  documentPicker: FakeDocumentPicker;
  routePlayer: RoutePlayer;
}

export function createFakeRecordingServices(context: FakeContext): FakeRecordingServices {
  const trackRecorder = createFakeTrackRecorder(context);
  const liveActivity: FakeLiveActivity = {
    content: null,
    reminderTitle: null,
    update: async content => void (liveActivity.content = content),
    end: async () => void Object.assign(liveActivity, {content: null, reminderTitle: null}),
    showReminder: async title => void (liveActivity.reminderTitle = title),
    clearReminder: async () => void (liveActivity.reminderTitle = null),
  };
  const healthSource: FakeHealthSource = {
    workouts: createSampleWorkouts(),
    isAvailable: () => healthSource.workouts !== null,
    listWorkouts: async () => healthSource.workouts ?? [],
  };
  const documentPicker: FakeDocumentPicker = {
    document: null,
    pickDocument: async () => documentPicker.document,
  };
  const routePlayer = createRoutePlayer(context, trackRecorder);
  return {trackRecorder, liveActivity, healthSource, documentPicker, routePlayer};
}
