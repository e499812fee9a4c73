import {yupResolver} from '@hookform/resolvers/yup';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema} from '@/domain/accounts/signInSchemas';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {Text} from '@/shared/ui/Text';
import {
  requestCode,
  signInWithCode,
  type CodeChallenge,
} from '@/entities/account/api/customTokenSignIn';
import type {SignInStepProps} from '../../model/signInStep';
import {useCountdown} from '../../model/useCountdown';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';
import {StepCard} from './StepCard';

const RESEND_DELAY_S = 30;

function ResendButton({isBusy, onPress}: {isBusy: boolean; onPress: () => void}): ReactElement {
  const remainingS = useCountdown(RESEND_DELAY_S);
  return remainingS > 0 ? (
    <Text variant="caption" className="py-1 text-center">
      You can ask for a new code in {remainingS} s.
    </Text>
  ) : (
    <Button
      label="Send a new code"
      variant="plain"
      size="small"
      className="-my-2"
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}

export function CodeStep({
  challenge: {challengeId, channel, recipient},
  email,
  signIn,
  onNavigate,
}: SignInStepProps & {challenge: CodeChallenge}): ReactElement {
  const container = useAppContainer();
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(codeSchema),
    defaultValues: {code: ''},
  });
  const submit = handleSubmit(({code}) =>
    signIn.attempt('code', () => signInWithCode(container, challengeId, code)),
  );

  function resendCode(): void {
    signIn.attempt('requestCode', async () => {
      onNavigate({
        name: 'code',
        email,
        challenge: await requestCode(container, channel, recipient),
      });
      return null;
    });
  }

  return (
    <StepCard icon={ShieldCheck} title="Enter your code" message={`We sent it to ${recipient}.`}>
      <FormField
        control={control}
        name="code"
        label={`${CODE_LENGTH}-digit code`}
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner message={signIn.errorMessage} />
      <Button label="Sign in" isBusy={signIn.busyMethod === 'code'} onPress={submit} />
      <ResendButton isBusy={signIn.busyMethod === 'requestCode'} onPress={resendCode} />
    </StepCard>
  );
}
