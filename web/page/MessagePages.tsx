import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactElement} from 'react';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {PageLayout} from './PageLayout';
import {useViewer} from './ViewerProvider';

export function NotFoundPage(): ReactElement {
  const {baseUrl} = useViewer();
  return (
    <PageLayout>
      <EmptyState
        icon={Unlink}
        title="This trip isn't available"
        message="The link may be incomplete, or the trip isn't shared any more. Ask for a new link."
        action={{label: 'See your own trips', onPress: () => location.assign(`${baseUrl}/me`)}}
      />
    </PageLayout>
  );
}

export function UnavailablePage(): ReactElement {
  return (
    <PageLayout>
      <ErrorState
        title="We couldn't load this page"
        message="Check your connection, or try again in a moment."
        onRetry={() => location.reload()}
      />
    </PageLayout>
  );
}
