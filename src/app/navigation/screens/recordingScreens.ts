import type {StackScreens} from '../stackScreens';

export const recordingScreens: StackScreens = {};
