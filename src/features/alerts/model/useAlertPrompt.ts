import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {getPushRegistration, usePushStatus} from '@/entities/push/model/pushRegistration';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';

export type AlertStep = 'signIn' | 'permission' | 'connector';

interface AlertPrompt {
  /** The first requirement that is still missing, or null while the prompt is closed. */
  step: AlertStep | null;
  open: () => void;
  close: () => void;
  signIn: () => void;
}

/** The step follows from the account and the permission, so the prompt continues once one is fixed. */
export function useAlertPrompt(): AlertPrompt {
  const container = useAppContainer();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useUserId() !== null;
  const {permission} = usePushStatus();
  const [state, setState] = useState<'closed' | 'open' | 'awaitingSignIn'>('closed');

  function findStep(): AlertStep | null {
    if (state === 'closed' || !isFocused) {
      return null;
    }
    if (!isSignedIn) {
      return state === 'open' ? 'signIn' : null;
    }
    return permission === 'granted' ? 'connector' : 'permission';
  }

  return {
    step: findStep(),
    open() {
      void getPushRegistration(container).refresh();
      setState('open');
    },
    close: () => setState('closed'),
    signIn() {
      setState('awaitingSignIn');
      navigation.navigate('SignIn');
    },
  };
}
