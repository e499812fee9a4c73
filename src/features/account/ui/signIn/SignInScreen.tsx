import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState, type ReactElement} from 'react';
import {useBackButton} from '@/shared/lib/useBackButton';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import type {SignInStep, SignInStepProps} from '../../model/signInStep';
import {useSignIn} from '../../model/useSignIn';
import {CodeStep} from './CodeStep';
import {PasswordStep} from './PasswordStep';
import {RecipientStep} from './RecipientStep';
import {ResetStep} from './ResetStep';
import {SignUpStep} from './SignUpStep';

const TITLES: Record<SignInStep['name'], string> = {
  password: 'Sign in',
  signUp: 'Create account',
  reset: 'Reset password',
  recipient: 'Sign in',
  code: 'Sign in',
};

function renderStep(step: SignInStep, props: SignInStepProps): ReactElement {
  switch (step.name) {
    case 'password':
      return <PasswordStep {...props} />;
    case 'signUp':
      return <SignUpStep {...props} />;
    case 'reset':
      return <ResetStep {...props} />;
    case 'recipient':
      return <RecipientStep {...props} channel={step.channel} />;
    case 'code':
      return <CodeStep key={step.challenge.challengeId} {...props} challenge={step.challenge} />;
  }
}

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const signIn = useSignIn();
  const [step, setStep] = useState<SignInStep>({name: 'password', email: ''});
  const {email} = step;

  function showStep(nextStep: SignInStep): void {
    signIn.clearError();
    setStep(nextStep);
  }

  function goBack(): void {
    if (step.name === 'password') {
      navigation.goBack();
    } else if (step.name === 'code') {
      showStep({name: 'recipient', channel: step.challenge.channel, email});
    } else {
      showStep({name: 'password', email});
    }
  }

  useBackButton(step.name !== 'password', goBack);

  return (
    <Screen
      title={TITLES[step.name]}
      leading={<IconButton icon={ChevronLeft} label="Back" onPress={goBack} />}>
      {renderStep(step, {email, signIn, onNavigate: showStep})}
    </Screen>
  );
}
