import type {StackScreens} from '../stackScreens';

export const journalScreens: StackScreens = {};
