import type {Settings} from '@/entities/settings/model/settingsStore';
import type {DeviceState} from '../fakes/core/deviceState';
import type {FakeServices} from '../fakes/createFakeServices';

/** What a browser test sets before the page loads. */
export interface PreviewOptions {
  device?: Partial<DeviceState>;
  /** Applied on the first launch only, as is `hasSampleJournal`. */
  settings?: Partial<Settings>;
  hasSampleJournal?: boolean;
  /** Renders markers without drawing a map, which a phone does outside JavaScript. */
  hasFakeMap?: boolean;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    services: FakeServices;
  }
}
