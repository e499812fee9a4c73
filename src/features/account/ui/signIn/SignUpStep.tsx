import {yupResolver} from '@hookform/resolvers/yup';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {MIN_PASSWORD_LENGTH, signUpSchema} from '@/domain/accounts/signInSchemas';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {signUpWithPassword} from '../../api/signInRequests';
import type {SignInStepProps} from '../../model/signInStep';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';
import {EMAIL_FIELD_PROPS, PasswordField} from './fields';
import {StepCard} from './StepCard';

export function SignUpStep({email, signIn}: SignInStepProps): ReactElement {
  const container = useAppContainer();
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(signUpSchema),
    defaultValues: {displayName: '', email, password: ''},
  });
  const submit = handleSubmit(values =>
    signIn.attempt('signUp', () => signUpWithPassword(container, values)),
  );

  return (
    <StepCard
      icon={UserPlus}
      title="Keep your trips safe"
      message="They stay private until you share them.">
      <FormField
        control={control}
        name="displayName"
        label="Name"
        hint="Other travellers can find you by it."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField {...EMAIL_FIELD_PROPS} control={control} name="email" />
      <PasswordField
        control={control}
        name="password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner message={signIn.errorMessage} />
      <Button label="Create account" isBusy={signIn.busyMethod === 'signUp'} onPress={submit} />
    </StepCard>
  );
}
