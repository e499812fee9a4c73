import {yupResolver} from '@hookform/resolvers/yup';
import {useState, type ReactElement} from 'react';
import {codeSchema, recipientSchemas, type CodeChannel} from '@/domain/accounts/signInSchemas';
import {
  requestCode,
  signInWithCode,
  type CodeChallenge,
  type SignInContext,
} from '@/entities/account/api/customTokenSignIn';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import {SignInForm} from './SignInForm';

interface CodeSignInProps {
  context: SignInContext;
  channel: CodeChannel;
}

const RECIPIENT_FIELDS = {
  email: {name: 'recipient', label: 'E-mail', type: 'email', autoComplete: 'email'},
  phone: {name: 'recipient', label: 'Phone number', type: 'tel', autoComplete: 'tel'},
} as const;

export function CodeSignIn({context, channel}: CodeSignInProps): ReactElement {
  const [challenge, setChallenge] = useState<CodeChallenge | null>(null);

  if (!challenge) {
    return (
      <SignInForm
        resolver={yupResolver(recipientSchemas[channel])}
        fields={[RECIPIENT_FIELDS[channel]]}
        submitLabel="Send a code"
        onSubmit={({recipient}) => requestCode(context, channel, recipient).then(setChallenge)}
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
        onSubmit={({code}) => signInWithCode(context, challenge.challengeId, code)}
      />
      <Button label="Ask for a new code" variant="plain" onPress={() => setChallenge(null)} />
    </div>
  );
}
