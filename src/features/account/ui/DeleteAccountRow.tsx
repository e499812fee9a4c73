import {useMutation} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/Toast';
import {deleteAccount} from '../model/session';
import {ErrorBanner} from './ErrorBanner';

export function DeleteAccountRow(): ReactElement {
  const container = useAppContainer();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: () => deleteAccount(container),
    onSuccess: () => showToast({message: 'Your account has been deleted.'}),
    gcTime: 0,
  });

  function openSheet(): void {
    reset();
    setIsAcknowledged(false);
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon={Trash} title="Delete account" isDestructive onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Delete your account?"
        footer={
          <>
            <Button
              label="Delete for good"
              variant="destructive"
              isDisabled={!isAcknowledged}
              isBusy={isPending}
              onPress={mutate}
            />
            <Button
              label="Keep my account"
              variant="plain"
              isDisabled={isPending}
              onPress={() => setIsOpen(false)}
            />
          </>
        }>
        <View className="gap-4">
          <ErrorBanner message={error && describeApiError(error)} />
          <Text color="foregroundMuted">
            Your trips, photos, vehicles, alerts, friends and share links are removed from Wayvolt
            and from this phone. To keep a trip, export it as GPX first.
          </Text>
          <SwitchRow
            title="I know this can't be undone"
            isOn={isAcknowledged}
            onChange={setIsAcknowledged}
          />
        </View>
      </Sheet>
    </>
  );
}
