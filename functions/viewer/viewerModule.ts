import {Router} from 'express';
import type {Dependencies} from '../dependencies';

export type ViewerDependencies = object;

export function loadViewerDependencies(_environment: NodeJS.ProcessEnv): ViewerDependencies {
  return {};
}

export function createViewerRouter(_dependencies: Dependencies): Router {
  return Router();
}
