import {yupResolver} from '@hookform/resolvers/yup';
import type {AxiosInstance} from 'axios';
import {signInWithCustomToken, type Auth} from 'firebase/auth';
import {useState, type ReactElement} from 'react';
import {codeSchema, recipientSchemas, type CodeChannel} from '@/domain/accounts/signInSchemas';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import {SignInForm} from './SignInForm';

interface CodeSignInProps {
  auth: Auth;
  publicApi: AxiosInstance;
  channel: CodeChannel;
}

const RECIPIENT_FIELDS = {
  email: {name: 'recipient', label: 'E-mail', type: 'email', autoComplete: 'email'},
  phone: {name: 'recipient', label: 'Phone number', type: 'tel', autoComplete: 'tel'},
} as const;

export function CodeSignIn({auth, publicApi, channel}: CodeSignInProps): ReactElement {
  const [challenge, setChallenge] = useState<{id: string; recipient: string} | null>(null);

  async function requestCode({recipient}: {recipient: string}): Promise<void> {
    const {data} = await publicApi.post('/sign-in/codes', {channel, recipient});
    setChallenge({id: data.challengeId, recipient});
  }

  async function verifyCode(challengeId: string, code: string): Promise<void> {
    const {data} = await publicApi.post('/sign-in/codes/verify', {challengeId, code});
    await signInWithCustomToken(auth, data.customToken);
  }

  if (!challenge) {
    return (
      <SignInForm
        resolver={yupResolver(recipientSchemas[channel])}
        fields={[RECIPIENT_FIELDS[channel]]}
        submitLabel="Send a code"
        onSubmit={requestCode}
      />
    );
  }
  return (
    <div className="flex flex-col gap-3">
      <Text role="status">{`We sent a code to ${challenge.recipient}.`}</Text>
      <SignInForm
        resolver={yupResolver(codeSchema)}
        fields={[
          {name: 'code', label: 'Code', inputMode: 'numeric', autoComplete: 'one-time-code'},
        ]}
        submitLabel="Sign in"
        onSubmit={({code}) => verifyCode(challenge.id, code)}
      />
      <Button label="Ask for a new code" variant="plain" onPress={() => setChallenge(null)} />
    </div>
  );
}
