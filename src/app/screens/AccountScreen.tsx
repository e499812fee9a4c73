import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SignedOutState} from '@/entities/account/ui/SignedOutState';
import {DeleteAccountRow} from '@/features/account/ui/DeleteAccountRow';
import {ProfileCard} from '@/features/account/ui/ProfileCard';
import {SecuritySection} from '@/features/account/ui/SecuritySection';
import {SignOutRow} from '@/features/account/ui/SignOutRow';
import {SyncSection} from '@/features/sync/ui/SyncSection';
import {useUserId} from '@/shared/container/useAppContainer';
import {Screen} from '@/shared/ui/Screen';

export function AccountScreen(): ReactElement {
  const isGuest = useUserId() === null;
  return (
    <Screen title="Account">
      {isGuest ? (
        <SignedOutState
          icon={CircleUserRound}
          title="You're browsing as a guest"
          message="Sign in to keep your journal safe and the same on every device."
        />
      ) : (
        <>
          <ProfileCard />
          <SyncSection />
          <SecuritySection />
          <View className="gap-2">
            <SignOutRow />
            <DeleteAccountRow />
          </View>
        </>
      )}
    </Screen>
  );
}
