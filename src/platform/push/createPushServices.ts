import {Platform} from 'react-native';
import Config from 'react-native-config';
import type {CoreServices} from '@/shared/services/coreServices';
import {NoDistributorError, type PushServices} from '@/shared/services/pushServices';
import RemotePush from '../specs/NativeRemotePush';

const TOKEN_PREFIX = Platform.OS === 'ios' ? 'apns:' : 'webpush:';

export function createPushServices({permissions}: CoreServices): PushServices {
  return {
    push: {
      requestPermission: () => permissions.request('notifications'),
      async registerDevice() {
        if (!(await RemotePush.isSupported())) {
          throw new NoDistributorError();
        }
        return TOKEN_PREFIX + (await RemotePush.registerDevice(Config.WEB_PUSH_PUBLIC_KEY ?? ''));
      },
      onMessage(handler) {
        const subscription = RemotePush.onMessage(message => handler(JSON.parse(message)));
        return () => subscription.remove();
      },
    },
    showLocalNotification: payload => RemotePush.showNotification(JSON.stringify(payload)),
  };
}
