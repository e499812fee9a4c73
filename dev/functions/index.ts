import {createFunctions} from '../../functions/createFunctions';
import {readDevAddresses} from '../addresses';
import {createDevDependencies} from './createDevDependencies';

// The emulator never fires a schedule, so the dev server runs the poller.
export const {api, tripTrigger} = createFunctions(() =>
  createDevDependencies(readDevAddresses(process.env)),
);
