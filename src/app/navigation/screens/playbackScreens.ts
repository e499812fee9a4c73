import {ReplayScreen} from '@/features/replay/ui/ReplayScreen';
import {VideoMakerScreen} from '@/features/video/ui/VideoMakerScreen';
import type {StackScreens} from '../stackScreens';

export const playbackScreens: StackScreens = {Replay: ReplayScreen, VideoMaker: VideoMakerScreen};
