import {TurboModuleRegistry, type TurboModule} from 'react-native';

/**
 * The running recording on the Lock Screen: a Live Activity on iOS, and the text of the foreground
 * service's notification on Android. Both methods resolve without effect where it is unsupported.
 */
export interface Spec extends TurboModule {
  /**
   * Updates the active Live Activity, or requests one when there is none, as after the 8-hour
   * limit. The texts are formatted, such as "Driving", "128.4 km", "1:42:08" and "87 km/h".
   */
  update(
    title: string,
    distance: string,
    movingTime: string,
    speed: string,
    isPaused: boolean,
  ): Promise<void>;
  /** Dismisses every Live Activity of the app at once, including one from an earlier launch. */
  end(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LiveActivity');
