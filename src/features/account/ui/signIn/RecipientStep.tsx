import {yupResolver} from '@hookform/resolvers/yup';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {recipientSchemas, type CodeChannel} from '@/domain/accounts/signInSchemas';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {requestCode} from '@/entities/account/api/customTokenSignIn';
import type {SignInStepProps} from '../../model/signInStep';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';
import {EMAIL_FIELD_PROPS, PHONE_FIELD_PROPS} from './fields';
import {StepCard} from './StepCard';

const CHANNELS = {
  email: {icon: Mail, title: 'Get a code by e-mail', fieldProps: EMAIL_FIELD_PROPS},
  phone: {icon: MessageSquareText, title: 'Get a code by text', fieldProps: PHONE_FIELD_PROPS},
};

export function RecipientStep({
  channel,
  email,
  signIn,
  onNavigate,
}: SignInStepProps & {channel: CodeChannel}): ReactElement {
  const container = useAppContainer();
  const {icon, title, fieldProps} = CHANNELS[channel];
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(recipientSchemas[channel]),
    defaultValues: {recipient: channel === 'email' ? email : ''},
  });
  const submit = handleSubmit(({recipient}) =>
    signIn.attempt('requestCode', async () => {
      const challenge = await requestCode(container, channel, recipient);
      onNavigate({name: 'code', challenge, email: channel === 'email' ? recipient : email});
      return null;
    }),
  );

  return (
    <StepCard icon={icon} title={title} message="New here? The code also creates your account.">
      <FormField
        {...fieldProps}
        control={control}
        name="recipient"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner message={signIn.errorMessage} />
      <Button label="Send code" isBusy={signIn.busyMethod === 'requestCode'} onPress={submit} />
    </StepCard>
  );
}
