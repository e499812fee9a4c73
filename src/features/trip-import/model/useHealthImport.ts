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
    controller.current = new AbortController();
    const {signal} = controller.current;
    const showProgress = (doneCount: number, totalCount: number): void =>
      setStep({kind: 'importing', doneCount, totalCount});
    showProgress(0, 0);
    try {
      const outcomes = await importWorkouts(container, signal, showProgress);
      setStep({kind: 'done', outcomes, wasCancelled: signal.aborted});
    } catch {
      setStep({kind: 'failed'});
    }
  }

  return {
    step,
    start,
    cancel: () => controller.current?.abort(),
    close: () => setStep({kind: 'idle'}),
  };
}
