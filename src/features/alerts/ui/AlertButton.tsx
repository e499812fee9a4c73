import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import type {Station} from '@/domain/stations/station';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {useAlertPrompt} from '../model/useAlertPrompt';
import {AlertForm} from './AlertForm';
import {PermissionPrompt, SignInPrompt} from './AlertRequirements';

interface AlertButtonProps {
  station: Station;
  className?: string;
}

export function AlertButton({station, className}: AlertButtonProps): ReactElement {
  const {step, open, close, signIn} = useAlertPrompt();
  return (
    <>
      <Button
        label="Alert me when free"
        icon={Bell}
        variant="secondary"
        className={className}
        onPress={open}
      />
      <SignInPrompt isOpen={step === 'signIn'} onSignIn={signIn} onClose={close} />
      <PermissionPrompt isOpen={step === 'permission'} onClose={close} />
      <Sheet isOpen={step === 'connector'} title="Which connector?" onClose={close}>
        <AlertForm station={station} onClose={close} />
      </Sheet>
    </>
  );
}
