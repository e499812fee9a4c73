import type {StackScreens} from '../stackScreens';

export const alertScreens: StackScreens = {};
