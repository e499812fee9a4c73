import {Router} from 'express';
import type {Dependencies} from '../dependencies';

export function createSharingRouter(_dependencies: Dependencies): Router {
  return Router();
}

export async function deleteSharingData(
  _dependencies: Dependencies,
  _userId: string,
): Promise<void> {}

export async function handleTripWrite(
  _dependencies: Dependencies,
  _trip: {userId: string; tripId: string},
): Promise<void> {}
