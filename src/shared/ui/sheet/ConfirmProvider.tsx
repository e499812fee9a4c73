import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {Button} from '../Button';
import {Text} from '../Text';
import {Sheet} from './Sheet';
import {ConfirmContext, type Confirm, type Confirmation} from './useConfirm';

type Request = Confirmation & {resolve: (isConfirmed: boolean) => void};

export function ConfirmProvider({children}: {children: ReactNode}): ReactElement {
  const [requests, setRequests] = useState<Request[]>([]);
  const request = requests.at(0);
  const confirm = useCallback<Confirm>(
    confirmation =>
      new Promise(resolve => setRequests(queue => [...queue, {...confirmation, resolve}])),
    [],
  );

  function settleRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequests(queue => queue.filter(other => other !== request));
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      <Sheet
        isOpen={request !== undefined}
        title={request?.title ?? ''}
        onClose={() => settleRequest(false)}
        footer={
          <>
            <Button
              label={request?.confirmLabel ?? ''}
              variant={request?.isDestructive ? 'destructive' : 'primary'}
              onPress={() => settleRequest(true)}
            />
            <Button
              label={request?.cancelLabel ?? 'Cancel'}
              variant="plain"
              onPress={() => settleRequest(false)}
            />
          </>
        }>
        <Text color="foregroundMuted">{request?.message}</Text>
      </Sheet>
    </ConfirmContext>
  );
}
