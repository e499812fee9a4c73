import {useEffect, useRef, useState} from 'react';
import {useAppContainer} from '@/shared/container/useAppContainer';
import type {Graphics} from '@/shared/graphics/graphics';
import type {Composition} from '../render/frameContext';
import {exportVideo, VIDEO_PATH} from './exportVideo';

export type ExportFailure = 'diskFull' | 'failed' | 'interrupted';

export type ExportState =
  | {status: 'editing'; failure: ExportFailure | null}
  | {status: 'rendering'; composition: Composition; percent: number}
  | {status: 'finished'; composition: Composition};

export interface VideoExport {
  state: ExportState;
  start: (composition: Composition) => Promise<void>;
  cancel: () => void;
  /** Discards the finished video. */
  edit: () => void;
}

const EDITING: ExportState = {status: 'editing', failure: null};

export function useVideoExport(graphics: Graphics): VideoExport {
  const {services, environment} = useAppContainer();
  const [state, setState] = useState<ExportState>(EDITING);
  const controllerRef = useRef<AbortController>(null);

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      void services.files.remove(VIDEO_PATH);
    },
    [services],
  );

  async function start(composition: Composition): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    let isInterrupted = false;
    // Neither platform lets an app in the background use the GPU or the hardware encoder.
    const unsubscribe = environment.subscribe(({isForeground}) => {
      if (!isForeground) {
        isInterrupted = true;
        controller.abort();
      }
    });

    let shownPercent = -1;
    function showProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent > shownPercent) {
        shownPercent = percent;
        setState({status: 'rendering', composition, percent});
      }
    }

    showProgress(0);
    const {signal} = controller;
    const outcome = await exportVideo({
      services,
      graphics,
      composition,
      signal,
      onProgress: showProgress,
    });
    unsubscribe();
    controllerRef.current = null;
    if (outcome === 'finished') {
      services.haptics.trigger('success');
      setState({status: 'finished', composition});
    } else if (outcome === 'aborted') {
      setState(isInterrupted ? {status: 'editing', failure: 'interrupted'} : EDITING);
    } else {
      setState({status: 'editing', failure: outcome});
    }
  }

  return {
    state,
    start,
    cancel: () => controllerRef.current?.abort(),
    edit: () => setState(EDITING),
  };
}
