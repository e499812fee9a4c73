import {useMutation} from '@tanstack/react-query';
import type {UserCredential} from 'firebase/auth';
import {Keyboard} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import {describeSignInError} from '@/entities/account/model/describeSignInError';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useConfirm, type Confirmation} from '@/shared/ui/sheet/useConfirm';
import {discardOrphanedSession, hasGuestData} from './session';

interface SignInAttempt {
  /** Names the button that shows progress. */
  method: string;
  /** Resolves with null when the user cancels, or when the step signs nobody in. */
  authenticate: () => Promise<UserCredential | null>;
}

export interface SignInController {
  attempt: (method: string, authenticate: SignInAttempt['authenticate']) => void;
  busyMethod: string | null;
  failedMethod: string | null;
  errorMessage: string | null;
  clearError: () => void;
}

function buildMoveConfirmation(tripCount: number): Confirmation {
  const trips = tripCount > 0 ? `${formatCount(tripCount, 'trip')} and everything else` : 'What';
  return {
    title: 'Add your data to this account?',
    message: `${trips} you saved as a guest can move into your account and sync. Otherwise it stays on this phone, and shows when you sign out.`,
    confirmLabel: 'Add to my account',
    cancelLabel: 'Keep separate',
  };
}

/** Runs one attempt at a time. A successful one opens the user's data and leaves the screen. */
export function useSignIn(): SignInController {
  const container = useAppContainer();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  async function signIn({authenticate}: SignInAttempt): Promise<void> {
    const credential = await authenticate();
    if (!credential) {
      return;
    }
    const trips = container.repositories.trips
      .list()
      .filter(trip => trip.state === 'finished' && trip.parentJourneyId === null);
    const movesAllRecords =
      hasGuestData(container) && (await confirm(buildMoveConfirmation(trips.length)));
    await container.database.switchPartition(credential.user.uid, {movesAllRecords});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const {mutate, reset, isPending, variables, error} = useMutation({
    mutationFn: signIn,
    onError: () => discardOrphanedSession(container),
    gcTime: 0,
  });

  return {
    attempt(method, authenticate) {
      if (!isPending) {
        Keyboard.dismiss();
        mutate({method, authenticate});
      }
    },
    busyMethod: isPending ? variables.method : null,
    failedMethod: error ? variables.method : null,
    errorMessage: error ? describeSignInError(error) : null,
    clearError() {
      if (!isPending) {
        reset();
      }
    },
  };
}
