import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {describeApiError} from '@/shared/api/apiClient';
import {Button} from '@/shared/ui/Button';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {Text} from '@/shared/ui/Text';
import {useDeleteAccount} from '../model/useDeleteAccount';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';

export function DeleteAccountRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const {usesApple, deletion} = useDeleteAccount();
  const {mutate, reset, isPending, error} = deletion;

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
          {usesApple && (
            <Text color="foregroundMuted">
              Apple may ask you to sign in once more, so that we can disconnect your Apple Account.
            </Text>
          )}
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
