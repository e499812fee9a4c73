import {Router} from 'express';
import type {CoreDependencies} from '../coreDependencies';

export function createStationRouter(_dependencies: CoreDependencies): Router {
  return Router();
}
