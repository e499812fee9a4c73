import type {StackScreens} from '../stackScreens';

export const playbackScreens: StackScreens = {};
