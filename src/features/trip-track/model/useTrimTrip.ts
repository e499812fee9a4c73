import {useMemo, useState} from 'react';
import {isDrive} from '@/domain/energy/isDrive';
import {interpolateLinearly, locateAtTime} from '@/domain/route/locateOnRoute';
import type {Route} from '@/domain/track/track';
import {trimSegments, type TimeRange} from '@/domain/track/trimSegments';
import type {Trip} from '@/domain/trips/trip';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useConfirm, type Confirmation} from '@/shared/ui/sheet/useConfirm';
import type {TaskProgressProps} from '@/shared/ui/TaskProgress';
import {useToast} from '@/shared/ui/Toast';
import {trimTrip} from './editTrack';
import {useTrackTask} from './useTrackTask';

export const TRIM_STEP_COUNT = 500;

const TRIM_CONFIRMATION: Confirmation = {
  title: 'Trim this trip?',
  message: "The parts outside your selection will be deleted. You can't undo this.",
  confirmLabel: 'Trim trip',
  isDestructive: true,
};

const EV_TRIM_CONFIRMATION: Confirmation = {
  ...TRIM_CONFIRMATION,
  message: `${TRIM_CONFIRMATION.message} The battery readings stay as they are, so correct them on the EV tab if you cut driving or a charge.`,
};

interface TripTrimmer {
  /** From 0 to `TRIM_STEP_COUNT`, over the trip's duration. */
  startStep: number;
  endStep: number;
  range: TimeRange;
  keptLine: Pick<Route, 'segments'>;
  keptDistanceM: number;
  isChanged: boolean;
  /** Null unless the trip is being trimmed. */
  progress: TaskProgressProps | null;
  moveStart(step: number): void;
  moveEnd(step: number): void;
  save(): Promise<void>;
}

export function useTrimTrip(trip: Trip, route: Route): TripTrimmer {
  const container = useAppContainer();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const {progress, runTask} = useTrackTask();
  const [startStep, setStartStep] = useState(0);
  const [endStep, setEndStep] = useState(TRIM_STEP_COUNT);

  const range = useMemo(() => {
    const getTime = (step: number): number =>
      interpolateLinearly(trip.summary.startAt, trip.summary.endAt, step / TRIM_STEP_COUNT);
    return {startAt: getTime(startStep), endAt: getTime(endStep)};
  }, [endStep, startStep, trip.summary]);
  const keptLine = useMemo(() => ({segments: trimSegments(route.segments, range)}), [range, route]);
  const getDistanceM = (time: number): number => locateAtTime(route, time)?.distanceM ?? 0;

  async function save(): Promise<void> {
    const hasReadings = isDrive(trip) && (trip.batteryStartPct ?? trip.batteryEndPct) !== null;
    if (
      (await confirm(hasReadings ? EV_TRIM_CONFIRMATION : TRIM_CONFIRMATION)) &&
      (await runTask('Trimming the trip', control => trimTrip(container, trip, range, control)))
    ) {
      showToast({message: 'Trip trimmed.'});
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return {
    startStep,
    endStep,
    range,
    keptLine,
    keptDistanceM: getDistanceM(range.endAt) - getDistanceM(range.startAt),
    isChanged: startStep > 0 || endStep < TRIM_STEP_COUNT,
    progress,
    moveStart: step => setStartStep(Math.min(step, endStep - 1)),
    moveEnd: step => setEndStep(Math.max(step, startStep + 1)),
    save,
  };
}
