import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Trip} from '@/domain/trips/trip';
import {HideEndsSwitch} from '@/entities/trip/ui/HideEndsSwitch';
import {useIsOnline, useRepositories} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useRecord} from '@/shared/storage/useRecords';
import {Banner} from '@/shared/ui/Banner';
import {Card} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {useSharingSettings} from '../model/useSharingSettings';
import {PreviewRow} from './PreviewRow';
import {ShareLinkCard} from './ShareLinkCard';
import {VisibilityPicker} from './VisibilityPicker';

function SharingSections({trip}: {trip: Trip}): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {isGuest, isPending, sharedJourney, setVisibility} = useSharingSettings(trip);
  const isPublic = trip.visibility === 'public';

  return (
    <View className="gap-5">
      <Section title="Who can see it">
        {isGuest ? (
          <Banner
            icon={Lock}
            color="primaryAction"
            title="Only you"
            message="Sign in to share this trip with friends or by link."
            action={{label: 'Sign in', onPress: () => navigation.navigate('SignIn')}}
          />
        ) : (
          <VisibilityPicker value={trip.visibility} onChange={setVisibility} />
        )}
        {isPending && (
          <Banner
            icon={CloudUpload}
            title="Change pending"
            message={`The previous settings apply until ${isOnline ? 'this trip has synced' : "you're back online"}.`}
          />
        )}
        {sharedJourney && (
          <Banner
            icon={RouteIcon}
            title="Also shared through a journey"
            message={`${sharedJourney.visibility === 'public' ? 'Anyone' : 'Your friends'} can see this trip as part of “${sharedJourney.title}”, with that journey's settings.`}
          />
        )}
      </Section>
      <Section title="Privacy">
        <Card className="gap-3">
          <HideEndsSwitch tripId={trip.id} />
          <View className="h-px bg-divider" />
          <PreviewRow tripId={trip.id} />
        </Card>
      </Section>
      <Section title="Share">
        {!isGuest && isPublic && <ShareLinkCard trip={trip} isPending={isPending} />}
        {!isGuest && !isPublic && (
          <ListRow icon={Link} title="No link" subtitle="Only a public trip has a link." />
        )}
        <ListRow
          icon={Images}
          title="Share as photos"
          subtitle="A summary card and the photos you choose"
          onPress={() => navigation.navigate('SharePhotos', {tripId: trip.id})}
        />
      </Section>
    </View>
  );
}

/** The Sharing tab of the trip detail screen, which scrolls it. */
export function SharingTab({tripId}: {tripId: string}): ReactElement | null {
  const trip = useRecord(useRepositories().trips, tripId);
  return trip ? <SharingSections trip={trip} /> : null;
}
