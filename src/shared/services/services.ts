import type {AccountServices} from './accountServices';
import type {CoreServices} from './coreServices';
import type {PhotoServices} from './photoServices';
import type {PushServices} from './pushServices';
import type {RecordingServices} from './recordingServices';
import type {VideoServices} from './videoServices';

/** Everything that the app takes from its environment. An entry point supplies it. */
export type Services = CoreServices &
  AccountServices &
  PhotoServices &
  PushServices &
  RecordingServices &
  VideoServices;
