import {yupResolver} from '@hookform/resolvers/yup';
import {useQuery} from '@tanstack/react-query';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {useState, type ReactElement} from 'react';
import {passwordSignInSchema, type CodeChannel} from '@/domain/accounts/signInSchemas';
import {fetchHasPhoneCodes} from '@/entities/account/api/customTokenSignIn';
import {Card} from '@/shared/ui/Card';
import type {Choice} from '@/shared/ui/ChoiceChips';
import {Tabs} from '@/shared/ui/Tabs';
import {Text} from '@/shared/ui/Text';
import {CodeSignIn} from './CodeSignIn';
import {OtherSignInMethods, type SignInProps} from './OtherSignInMethods';
import {SignInForm} from './SignInForm';

type SignInMethod = 'password' | CodeChannel;

const METHOD_CHOICES: Choice<SignInMethod>[] = [
  {value: 'password', label: 'Password'},
  {value: 'email', label: 'E-mail code'},
  {value: 'phone', label: 'SMS'},
];

const PASSWORD_FIELDS = [
  {name: 'email', label: 'E-mail', type: 'email', autoComplete: 'username'},
  {name: 'password', label: 'Password', type: 'password', autoComplete: 'current-password'},
] as const;

export function SignInCard(props: SignInProps): ReactElement {
  const {context} = props;
  const [method, setMethod] = useState<SignInMethod>('password');
  const {data: hasPhoneCodes} = useQuery({
    queryKey: ['hasPhoneCodes'],
    queryFn: () => fetchHasPhoneCodes(context),
  });
  const choices = METHOD_CHOICES.filter(({value}) => value !== 'phone' || hasPhoneCodes);

  return (
    <div className="mx-auto flex w-full max-w-md flex-col gap-2 p-4 lg:py-16">
      <Text variant="title" role="heading">
        Your trips, on the web
      </Text>
      <Text color="foregroundMuted">Sign in with the account that you use in the app.</Text>
      <Card className="my-2 gap-4 pt-2">
        <Tabs tabs={choices} value={method} onChange={setMethod} />
        {method === 'password' ? (
          <SignInForm
            resolver={yupResolver(passwordSignInSchema)}
            fields={PASSWORD_FIELDS}
            submitLabel="Sign in"
            onSubmit={({email, password}) =>
              signInWithEmailAndPassword(context.services.auth, email, password)
            }
          />
        ) : (
          <CodeSignIn key={method} context={context} channel={method} />
        )}
        {method === 'password' && (
          <Text variant="caption">Forgot your password? Choose E-mail code.</Text>
        )}
      </Card>
      <OtherSignInMethods {...props} />
    </div>
  );
}
