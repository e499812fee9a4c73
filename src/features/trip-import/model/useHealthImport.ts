import {useRef, useState} from 'react';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {importWorkouts, type WorkoutOutcome} from './importWorkouts';

type ImportStep =
  | {kind: 'idle' | 'failed'}
  | {kind: 'importing'; doneCount: number; totalCount: number}
  | {kind: 'done'; outcomes: WorkoutOutcome[]; wasCancelled: boolean};

export interface HealthImporter {
  step: ImportStep;
  start(): Promise<void>;
  /** Stops after the current workout, and shows the summary. */
  cancel(): void;
  close(): void;
}

export function useHealthImport(): HealthImporter {
  const container = useAppContainer();
  const [step, setStep] = useState<ImportStep>({kind: 'idle'});
  const controller = useRef<AbortController>(null);

  async function start(): Promise<void> {
    const ownController = new AbortController();
    const {signal} = ownController;
    controller.current = ownController;
    const showProgress = (doneCount: number, totalCount: number): void =>
      setStep({kind: 'importing', doneCount, totalCount});
    showProgress(0, 0);
    const result = await importWorkouts(container, signal, showProgress).then(
      (outcomes): ImportStep => ({kind: 'done', outcomes, wasCancelled: signal.aborted}),
      (): ImportStep => ({kind: 'failed'}),
    );
    if (controller.current === ownController) {
      setStep(result);
    }
  }

  return {
    step,
    start,
    cancel: () => controller.current?.abort(),
    close() {
      controller.current?.abort();
      controller.current = null;
      setStep({kind: 'idle'});
    },
  };
}
