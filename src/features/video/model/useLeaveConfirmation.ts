import {usePreventRemove} from '@react-navigation/native';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useConfirm, type Confirmation} from '@/shared/ui/sheet/useConfirm';

/** While `isEnabled`, leaving the screen asks `confirmation` first. */
export function useLeaveConfirmation(isEnabled: boolean, confirmation: Confirmation): void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  usePreventRemove(isEnabled, async ({data}) => {
    if (await confirm(confirmation)) {
      navigation.dispatch(data.action);
    }
  });
}
