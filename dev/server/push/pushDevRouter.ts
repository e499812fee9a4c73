import {Router} from 'express';
import type {Dependencies} from '../../../functions/dependencies';
import type {DevAddresses} from '../../addresses';

export async function createPushDevRouter(
  _dependencies: Dependencies,
  _addresses: DevAddresses,
): Promise<Router> {
  return Router();
}
