import type {ReactElement} from 'react';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/SkeletonList';

interface TripPlaceholderScreenProps {
  title: string;
  /** Null while the trip is loading. */
  error: string | null;
  onRetry: () => void;
}

export function TripPlaceholderScreen({
  title,
  error,
  onRetry,
}: TripPlaceholderScreenProps): ReactElement {
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState title="The trip didn't load" message={error} onRetry={onRetry} />
      ) : (
        <SkeletonList label="Loading the trip" />
      )}
    </Screen>
  );
}
