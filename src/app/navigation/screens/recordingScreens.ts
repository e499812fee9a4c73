import {TrimTripScreen} from '@/features/trip-track/ui/TrimTripScreen';
import type {StackScreens} from '../stackScreens';

export const recordingScreens: StackScreens = {TrimTrip: TrimTripScreen};
