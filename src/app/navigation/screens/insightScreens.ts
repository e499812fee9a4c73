import type {StackScreens} from '../stackScreens';

export const insightScreens: StackScreens = {};
