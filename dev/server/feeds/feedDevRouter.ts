import {Router} from 'express';
import type {Dependencies} from '../../../functions/dependencies';
import type {DevAddresses} from '../../addresses';

export async function createFeedDevRouter(
  _dependencies: Dependencies,
  _addresses: DevAddresses,
): Promise<Router> {
  return Router();
}

/** Resolves after the first poll, and keeps polling. */
export async function startPolling(_dependencies: Dependencies): Promise<void> {}
