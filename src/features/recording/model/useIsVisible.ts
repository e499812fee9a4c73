import {useIsFocused} from '@react-navigation/native';
import {useIsForeground} from '@/shared/container/useAppContainer';

export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
