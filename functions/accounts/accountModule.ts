import {Router} from 'express';
import type {Dependencies} from '../dependencies';

export type AccountDependencies = object;

export function loadAccountDependencies(_environment: NodeJS.ProcessEnv): AccountDependencies {
  return {};
}

export type UserDataDeleter = (dependencies: Dependencies, userId: string) => Promise<void>;

export function createAccountRouter(
  _dependencies: Dependencies,
  _deleters: UserDataDeleter[],
): Router {
  return Router();
}
