import {Router} from 'express';
import type {Dependencies} from '../dependencies';

export type AlertDependencies = object;

export function loadAlertDependencies(_environment: NodeJS.ProcessEnv): AlertDependencies {
  return {};
}

export function createAlertRouter(_dependencies: Dependencies): Router {
  return Router();
}

export async function deleteAlertData(
  _dependencies: Dependencies,
  _userId: string,
): Promise<void> {}
