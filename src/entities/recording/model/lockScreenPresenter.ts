import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {formatStopwatch, joinMeasurement, measureDistance} from '@/domain/format/measurements';
import {measureLiveSpeed} from '@/domain/recording/measureLiveSpeed';
import {getSettingsStore} from '@/entities/settings/model/settingsStore';
import type {AppContainer} from '@/shared/container/appContainer';
import type {Recording} from './recorderState';

const UPDATE_INTERVAL_MS = 5_000;

/** Returns a function that mirrors each state of the recording outside the app. */
export function createLockScreenPresenter(
  container: AppContainer,
): (recording: Recording | null, previous: Recording | null) => void {
  const {liveActivity, clock, haptics} = container.services;
  let updatedAt = -Infinity;

  function updateFigures({activity, figures, status}: Recording): Promise<void> {
    const {units} = getSettingsStore(container).getState();
    const isPaused = status !== 'recording';
    const speed = measureLiveSpeed(activity, isPaused ? 0 : figures.speedMps, units);
    updatedAt = clock.getTime();
    return liveActivity.update({
      title: ACTIVITY_LABELS[activity],
      distance: joinMeasurement(measureDistance(figures.distanceM, units)),
      movingTime: formatStopwatch(figures.movingTimeS),
      speed: joinMeasurement(speed.measurement),
      isPaused,
    });
  }

  async function remind(title: string, body: string): Promise<void> {
    if (container.environment.getState().isForeground) {
      haptics.trigger('warning');
    } else {
      await liveActivity.showReminder(title, body);
    }
  }

  async function updateReminder(recording: Recording, previous: Recording): Promise<void> {
    if (recording.hasSaveFailure && !previous.hasSaveFailure) {
      await remind("Your trip isn't being saved", 'Free up some space on your phone.');
    } else if (recording.isMovingWhilePaused && !previous.isMovingWhilePaused) {
      await remind('On the move again?', 'Your recording is still paused. Tap to resume it.');
    } else if (recording.status === 'interrupted' && previous.status === 'recording') {
      await remind('Recording has stopped', 'Wayvolt can no longer see your location.');
    } else if (recording.status === 'recording' && previous.status !== 'recording') {
      await liveActivity.clearReminder();
    }
  }

  // The recording must go on where the Lock Screen or notifications are unavailable.
  return (recording, previous) => {
    if (!recording) {
      void Promise.allSettled([liveActivity.end()]);
      return;
    }
    const isDue =
      recording.status !== previous?.status ||
      Math.abs(clock.getTime() - updatedAt) >= UPDATE_INTERVAL_MS;
    void Promise.allSettled([
      isDue && updateFigures(recording),
      previous && updateReminder(recording, previous),
    ]);
  };
}
