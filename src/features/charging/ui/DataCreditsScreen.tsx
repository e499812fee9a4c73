import Database from 'lucide-react-native/icons/database';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {FeedInfo} from '@/domain/feeds/feedInfo';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/Toast';
import {getStationSync} from '../model/stationSync';

function FeedCard({feed}: {feed: FeedInfo}): ReactElement {
  const {links} = useAppContainer().services;
  const showToast = useToast();
  const {name, credit, licence, websiteUrl} = feed;
  return (
    <Card className="gap-1">
      <Text variant="rowTitle" role="heading">
        {name}
      </Text>
      <Text>{credit}</Text>
      <Text variant="caption">Licence: {licence}</Text>
      {websiteUrl && (
        <Button
          label="Website"
          accessibilityLabel={`Website of ${name}`}
          icon={ExternalLink}
          variant="secondary"
          size="small"
          className="mt-2 self-start"
          onPress={() =>
            links.open(websiteUrl).catch(() => showToast({message: "We couldn't open that page."}))
          }
        />
      )}
    </Card>
  );
}

export function DataCreditsScreen(): ReactElement {
  const sync = getStationSync(useAppContainer());
  const feeds = useStationCache(state => state.manifest?.feeds) ?? [];
  return (
    <Screen title="Station data">
      {feeds.length > 0 ? (
        <>
          <Text color="foregroundMuted">
            Stations, status and prices come from these sources. Wayvolt converts them to one format
            and adds tax where it is known, so check the price at the charger.
          </Text>
          <View className="gap-3">
            {feeds.map(feed => (
              <FeedCard key={feed.id} feed={feed} />
            ))}
          </View>
        </>
      ) : (
        <EmptyState
          icon={Database}
          title="No sources yet"
          message="The sources appear once stations have loaded. Check your connection."
          action={{label: 'Retry', onPress: sync.retry}}
        />
      )}
    </Screen>
  );
}
