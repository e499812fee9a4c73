import type {CodeChannel} from '@/domain/accounts/signInSchemas';
import type {CodeChallenge} from '@/entities/account/api/customTokenSignIn';
import type {SignInController} from './useSignIn';

/** Each step carries the e-mail address typed so far. */
export type SignInStep = {email: string} & (
  | {name: 'password' | 'signUp' | 'reset'}
  | {name: 'recipient'; channel: CodeChannel}
  | {name: 'code'; challenge: CodeChallenge}
);

export interface SignInStepProps {
  email: string;
  signIn: SignInController;
  onNavigate: (step: SignInStep) => void;
}
