import {yupResolver} from '@hookform/resolvers/yup';
import {signInWithEmailAndPassword} from 'firebase/auth';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {passwordSignInSchema} from '@/domain/accounts/signInSchemas';
import {useServices} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import type {SignInStepProps} from '../../model/signInStep';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';
import {EMAIL_FIELD_PROPS, PasswordField} from './fields';
import {OtherMethods} from './OtherMethods';
import {StepCard} from './StepCard';

export function PasswordStep({email, signIn, onNavigate}: SignInStepProps): ReactElement {
  const {auth} = useServices();
  const {control, handleSubmit, getValues} = useForm({
    resolver: yupResolver(passwordSignInSchema),
    defaultValues: {email, password: ''},
  });
  const submit = handleSubmit(values =>
    signIn.attempt('password', () =>
      signInWithEmailAndPassword(auth, values.email, values.password),
    ),
  );

  return (
    <>
      <StepCard
        icon={Zap}
        title="Welcome to Wayvolt"
        message="Sync your trips, share them and get charger alerts.">
        <FormField {...EMAIL_FIELD_PROPS} control={control} name="email" />
        <PasswordField
          control={control}
          name="password"
          autoComplete="current-password"
          onSubmitEditing={() => submit()}
        />
        <ErrorBanner message={signIn.failedMethod === 'password' ? signIn.errorMessage : null} />
        <Button label="Sign in" isBusy={signIn.busyMethod === 'password'} onPress={submit} />
        <View className="-mx-3 -my-2 flex-row flex-wrap justify-between">
          <Button
            label="Forgot password?"
            variant="plain"
            size="small"
            onPress={() => onNavigate({name: 'reset', email: getValues('email')})}
          />
          <Button
            label="Create account"
            variant="plain"
            size="small"
            onPress={() => onNavigate({name: 'signUp', email: getValues('email')})}
          />
        </View>
      </StepCard>
      <OtherMethods
        signIn={signIn}
        onChooseCode={channel =>
          onNavigate({name: 'recipient', channel, email: getValues('email')})
        }
      />
    </>
  );
}
