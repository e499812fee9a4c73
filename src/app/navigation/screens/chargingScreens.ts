import type {StackScreens} from '../stackScreens';

export const chargingScreens: StackScreens = {};
