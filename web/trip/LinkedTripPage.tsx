import type {ReactElement} from 'react';
import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import {PageLayout} from '../page/PageLayout';
import {TripArticle} from './TripArticle';

interface LinkedTripPageProps {
  trip: SharedTrip;
  shareToken: string;
}

export function LinkedTripPage({trip, shareToken}: LinkedTripPageProps): ReactElement {
  // A messenger's built-in browser bypasses app links, so phones get the app's own scheme.
  const appLink = (
    <a
      href={`wayvolt://t/${shareToken}`}
      className="flex min-h-11 items-center rounded-button bg-accent px-3.5 text-caption font-bold text-onAccent active:opacity-70 lg:hidden">
      Open in app
    </a>
  );
  return (
    <PageLayout actions={appLink}>
      <TripArticle trip={trip} />
    </PageLayout>
  );
}
