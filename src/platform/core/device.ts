import NetInfo from '@react-native-community/netinfo';
import {Appearance, AppState} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import type {
  CoreServices,
  DeviceDetails,
  Haptics,
  Lifecycle,
  Network,
} from '@/shared/services/coreServices';

// By default the library polls a Google server for `isInternetReachable`, which the app never reads.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  subscribe: listener =>
    NetInfo.addEventListener(state =>
      listener({isOnline: state.isConnected !== false, isWifi: state.type === 'wifi'}),
    ),
};

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    // iOS reports `inactive` during a system prompt, while the app is still visible.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  trigger: feedback => HapticFeedback.trigger(FEEDBACK_TYPES[feedback]),
};

export const setNativeTheme: CoreServices['setNativeTheme'] = theme =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);

export async function getDeviceDetails(): Promise<DeviceDetails> {
  return {
    appVersion: DeviceInfo.getVersion(),
    buildNumber: DeviceInfo.getBuildNumber(),
    model: DeviceInfo.getModel(),
    systemName: DeviceInfo.getSystemName(),
    systemVersion: DeviceInfo.getSystemVersion(),
    freeDiskByteCount: await DeviceInfo.getFreeDiskStorage(),
  };
}
