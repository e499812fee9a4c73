import {useRef, useState} from 'react';
import {GpxError} from '@/domain/gpx/gpxError';
import {findDuplicateTrip} from '@/domain/recording/findDuplicateTrip';
import type {Activity, Trip} from '@/domain/trips/trip';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {SAVE_FAILURE_MESSAGE} from '@/shared/lib/useSaveAction';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useToast} from '@/shared/ui/Toast';
import {readGpxDraft, type GpxDraft} from './readGpxDraft';

const UNREADABLE_MESSAGE = "We couldn't open this file. Download it to your phone and try again.";

type ImportStep =
  | {kind: 'idle'}
  | {kind: 'reading'; fileName: string; fraction: number}
  | {kind: 'review'; draft: GpxDraft}
  | {kind: 'saving'; fraction: number}
  | {kind: 'failed'; message: string};

export interface GpxImporter {
  step: ImportStep;
  /** A trip that looks like the one under review. */
  duplicate: Trip | undefined;
  pickFile(): Promise<void>;
  selectActivity(activity: Activity): void;
  save(): Promise<void>;
  close(): void;
}

export function useGpxImport(): GpxImporter {
  const container = useAppContainer();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [step, setStep] = useState<ImportStep>({kind: 'idle'});
  const controller = useRef<AbortController>(null);
  const reviewed = step.kind === 'review' ? step.draft : null;

  async function readFile(signal: AbortSignal): Promise<ImportStep> {
    const document = await container.services.documentPicker.pickDocument();
    if (!document) {
      return {kind: 'idle'};
    }
    const showProgress = (fraction: number): void =>
      setStep({kind: 'reading', fileName: document.name, fraction});
    showProgress(0);
    const draft = await readGpxDraft(container, document, {signal, onProgress: showProgress});
    return {kind: 'review', draft};
  }

  async function pickFile(): Promise<void> {
    controller.current = new AbortController();
    const {signal} = controller.current;
    const result = await readFile(signal).catch((error): ImportStep => ({
      kind: 'failed',
      message: error instanceof GpxError ? error.message : UNREADABLE_MESSAGE,
    }));
    if (!signal.aborted) {
      setStep(result);
    }
  }

  async function saveDraft(draft: GpxDraft): Promise<void> {
    controller.current = new AbortController();
    const {signal} = controller.current;
    const showProgress = (fraction: number): void => setStep({kind: 'saving', fraction});
    showProgress(0);
    await yieldToEventLoop();
    const fields = {
      activity: draft.activity,
      source: 'gpx',
      title: draft.name ?? undefined,
    } as const;
    try {
      const control = {signal, onProgress: showProgress};
      const trip = await saveTrackAsTrip(container, draft.track, fields, control);
      navigation.navigate('TripDetail', {tripId: trip.id});
      setStep({kind: 'idle'});
    } catch {
      if (!signal.aborted) {
        showToast({message: SAVE_FAILURE_MESSAGE});
        setStep({kind: 'review', draft});
      }
    }
  }

  return {
    step,
    duplicate: reviewed
      ? findDuplicateTrip(container.repositories.trips.list(), reviewed)
      : undefined,
    pickFile,
    selectActivity: activity =>
      reviewed && setStep({kind: 'review', draft: {...reviewed, activity}}),
    save: async () => (reviewed ? saveDraft(reviewed) : undefined),
    close() {
      controller.current?.abort();
      setStep({kind: 'idle'});
    },
  };
}
