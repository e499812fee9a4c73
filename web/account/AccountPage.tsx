import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {onAuthStateChanged, signOut} from 'firebase/auth';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {createApiClients} from '@/shared/api/apiClient';
import {Button} from '@/shared/ui/Button';
import {PageLayout} from '../page/PageLayout';
import {useViewer, type AuthServices} from '../page/ViewerProvider';
import {browserPasskeys} from './browserPasskeys';
import {OwnTrip} from './OwnTrip';
import {OwnTripList} from './OwnTripList';
import {SignInCard} from './SignInCard';
import {useOpenTripId} from './useOpenTripId';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {retry: false, networkMode: 'always', refetchOnWindowFocus: false},
      mutations: {networkMode: 'always'},
    },
  });
}

/** The signed-in route: a sign-in form, the user's synced trips, or one of them. */
export function AccountPage({auth, signInWithProvider}: AuthServices): ReactElement {
  const {baseUrl} = useViewer();
  const {api, publicApi} = useMemo(
    () => createApiClients({publicBaseUrl: baseUrl, auth}),
    [baseUrl, auth],
  );
  const [queryClient] = useState(createQueryClient);
  const [user, setUser] = useState(auth.currentUser);
  const [tripId, openTrip] = useOpenTripId();
  useEffect(() => onAuthStateChanged(auth, setUser), [auth]);

  const signInContext = {publicApi, services: {auth, passkeys: browserPasskeys}};
  const signOutButton = user && (
    <Button label="Sign out" variant="plain" size="small" onPress={() => signOut(auth)} />
  );
  return (
    <QueryClientProvider client={queryClient}>
      <PageLayout actions={signOutButton}>
        {!user && <SignInCard context={signInContext} signInWithProvider={signInWithProvider} />}
        {user && tripId === null && <OwnTripList api={api} userId={user.uid} onOpen={openTrip} />}
        {user && tripId !== null && (
          <OwnTrip api={api} userId={user.uid} tripId={tripId} onBack={() => openTrip(null)} />
        )}
      </PageLayout>
    </QueryClientProvider>
  );
}
