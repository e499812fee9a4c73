import type {StackScreens} from '../stackScreens';

export const sharingScreens: StackScreens = {};
