import Config from 'react-native-config';
import type {CoreServices} from '@/shared/services/coreServices';
import type {PushServices} from '@/shared/services/pushServices';
import NativePush from '../specs/NativePush';

export function createPushServices({permissions}: CoreServices): PushServices {
  return {
    push: {
      requestPermission: () => permissions.request('notifications'),
      registerDevice: () => NativePush.register(Config.WEB_PUSH_PUBLIC_KEY ?? ''),
      onMessage(handler) {
        async function forwardTap(): Promise<void> {
          const payload = await NativePush.takeTappedPayload();
          if (payload) {
            handler({...JSON.parse(payload), wasTapped: true});
          }
        }
        const subscriptions = [
          NativePush.onTap(forwardTap),
          NativePush.onMessage(payload => handler({...JSON.parse(payload), wasTapped: false})),
        ];
        void forwardTap();
        return () => subscriptions.forEach(subscription => subscription.remove());
      },
    },
    localNotifications: {show: payload => NativePush.showNotification(JSON.stringify(payload))},
  };
}
