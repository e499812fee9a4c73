import {lazy} from 'react';
import type {FakeServices} from '../../fakes/createFakeServices';
import type {FakeVideoServices} from '../../fakes/video/createFakeVideoServices';
import {createWebCodecsEncoder} from './createWebCodecsEncoder';

/** CanvasKit is 8 MB of WebAssembly, so only a screen that draws with it loads it. */
export function createBrowserVideoServices({files}: FakeServices): Partial<FakeVideoServices> {
  return {
    loadGraphics: async () => (await import('./canvasKit')).graphics,
    VideoPreview: lazy(async () => ({default: (await import('./canvasKit')).CanvasKitPreview})),
    videoEncoder: createWebCodecsEncoder(files),
  };
}
