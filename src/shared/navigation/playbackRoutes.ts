import type {TripSource} from './tripSource';

export type PlaybackRoutes = {
  Replay: {source: TripSource};
  VideoMaker: {tripId: string};
};
