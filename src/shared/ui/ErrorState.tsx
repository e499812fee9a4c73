import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {ReactElement} from 'react';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({title, message, onRetry}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      title={title}
      message={message}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
