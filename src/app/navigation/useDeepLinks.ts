import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {parseDeepLink} from './parseDeepLink';

/** Opens the link that launched the app and every later one, above the current screen. */
export function useDeepLinks(): void {
  const {links, publicBaseUrl} = useServices();
  const navigation = useAppNavigation();

  useEffect(() => {
    function openLink(url: string | null): void {
      const link = url && parseDeepLink(url, publicBaseUrl);
      if (link) {
        navigation.dispatch(StackActions.push(link.name, link.params));
      }
    }
    void links.getInitialUrl().then(openLink);
    return links.subscribe(openLink);
  }, [links, navigation, publicBaseUrl]);
}
