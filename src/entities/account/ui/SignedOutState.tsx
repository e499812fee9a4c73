import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';

interface SignedOutStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function SignedOutState(props: SignedOutStateProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      {...props}
      action={{label: 'Sign in', onPress: () => navigation.navigate('SignIn')}}
    />
  );
}
