import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {signInWithPasskey, type SignInContext} from '@/entities/account/api/customTokenSignIn';
import {describeSignInError} from '@/entities/account/model/describeSignInError';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';
import {PasskeyButton, ProviderButton} from '@/entities/account/ui/SignInButtons';
import type {OAuthProviderId} from '@/shared/services/accountServices';
import {Section} from '@/shared/ui/Section';
import type {AuthServices} from '../page/ViewerProvider';

export interface SignInProps extends Pick<AuthServices, 'signInWithProvider'> {
  context: SignInContext;
}

const PROVIDER_IDS: OAuthProviderId[] = ['apple.com', 'google.com'];

export function OtherSignInMethods({context, signInWithProvider}: SignInProps): ReactElement {
  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: (method: OAuthProviderId | 'passkey') =>
      method === 'passkey' ? signInWithPasskey(context) : signInWithProvider(method),
    gcTime: 0,
  });
  const busyMethod = isPending ? variables : null;
  return (
    <Section title="Or sign in another way">
      <ErrorBanner message={error && describeSignInError(error)} />
      {PROVIDER_IDS.map(providerId => (
        <ProviderButton
          key={providerId}
          providerId={providerId}
          isBusy={busyMethod === providerId}
          onPress={() => mutate(providerId)}
        />
      ))}
      {context.services.passkeys.isSupported && (
        <PasskeyButton isBusy={busyMethod === 'passkey'} onPress={() => mutate('passkey')} />
      )}
    </Section>
  );
}
