import type {Activity} from '@/domain/trips/trip';
import type {RecordingProgress} from './activeRecording';

/** `interrupted`: the trip is not paused, but the system has stopped the capture. */
export type RecordingStatus = 'recording' | 'paused' | 'interrupted';

export const RECORDING_STATUS_LABELS: Record<RecordingStatus, string> = {
  recording: 'Recording',
  paused: 'Paused',
  interrupted: 'Interrupted',
};

export interface Recording extends Omit<RecordingProgress, 'isPaused'> {
  tripId: string;
  activity: Activity;
  hasVehicle: boolean;
  status: RecordingStatus;
  /** True from a failed write until the next one that succeeds. */
  hasSaveFailure: boolean;
  /** True for a recording from an earlier launch, until the user resumes or finishes it. */
  isRecovered: boolean;
}

export interface RecorderState {
  recording: Recording | null;
}
