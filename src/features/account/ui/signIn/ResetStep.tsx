import {yupResolver} from '@hookform/resolvers/yup';
import {sendPasswordResetEmail} from 'firebase/auth';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {recipientSchemas} from '@/domain/accounts/signInSchemas';
import {useServices} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import type {SignInStepProps} from '../../model/signInStep';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';
import {EMAIL_FIELD_PROPS} from './fields';
import {StepCard} from './StepCard';

export function ResetStep({email, signIn, onNavigate}: SignInStepProps): ReactElement {
  const {auth} = useServices();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(recipientSchemas.email),
    defaultValues: {recipient: email},
  });
  const submit = handleSubmit(({recipient}) =>
    signIn.attempt('reset', async () => {
      await sendPasswordResetEmail(auth, recipient);
      setSentTo(recipient);
      return null;
    }),
  );

  if (sentTo !== null) {
    return (
      <StepCard
        icon={MailCheck}
        title="Check your e-mail"
        message={`If ${sentTo} has an account, a link to set a new password is on its way.`}>
        <Button
          label="Back to sign in"
          onPress={() => onNavigate({name: 'password', email: sentTo})}
        />
      </StepCard>
    );
  }
  return (
    <StepCard
      icon={LockKeyhole}
      title="Forgot your password?"
      message="We'll e-mail you a link to set a new one.">
      <FormField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="recipient"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner message={signIn.errorMessage} />
      <Button label="Send link" isBusy={signIn.busyMethod === 'reset'} onPress={submit} />
    </StepCard>
  );
}
