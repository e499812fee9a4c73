import {Linking} from 'react-native';
import type {Links} from '@/shared/services/coreServices';
import RemotePush from '../specs/NativeRemotePush';

/** Tapped links and notifications arrive through `Linking` on Android, and `RemotePush` on iOS. */
export const links: Links = {
  open: url => Linking.openURL(url),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? RemotePush.takeTappedUrl(),
  subscribe(listener) {
    const subscriptions = [
      Linking.addEventListener('url', ({url}) => listener(url)),
      RemotePush.onTap(async () => {
        const url = await RemotePush.takeTappedUrl();
        if (url) {
          listener(url);
        }
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
