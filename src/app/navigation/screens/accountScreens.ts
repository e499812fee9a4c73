import type {StackScreens} from '../stackScreens';

export const accountScreens: StackScreens = {};
