import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LogIn from 'lucide-react-native/icons/log-in';
import type {ReactElement} from 'react';
import {useProfile} from '@/entities/account/model/profileStore';
import {useUserId} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {SignOutRow} from './SignOutRow';

export function AccountSettings(): ReactElement {
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  const profile = useProfile();
  return (
    <Section title="Account">
      {isGuest ? (
        <ListRow
          icon={LogIn}
          title="Sign in"
          subtitle="Sync your trips, share them and get alerts"
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <>
          <ListRow
            icon={CircleUserRound}
            title={profile?.displayName ?? 'Your account'}
            subtitle="Profile, sync, photo uploads and passkeys"
            onPress={() => navigation.navigate('Account')}
          />
          <SignOutRow />
        </>
      )}
    </Section>
  );
}
