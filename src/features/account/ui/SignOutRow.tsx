import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {ListRow} from '@/shared/ui/ListRow';
import {useSignOut} from '../model/useSignOut';

export function SignOutRow(): ReactElement {
  const {requestSignOut, isSigningOut} = useSignOut();
  return isSigningOut ? (
    <ListRow icon={LogOut} title="Signing out…" />
  ) : (
    <ListRow icon={LogOut} title="Sign out" onPress={requestSignOut} />
  );
}
