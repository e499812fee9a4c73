import Database from 'lucide-react-native/icons/database';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {describeOpeningHours} from '@/domain/stations/openingHours';
import type {Station} from '@/domain/stations/station';
import {useStationCache} from '@/entities/station/model/useStationCache';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Card} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';

export function StationFacts({station}: {station: Station}): ReactElement {
  const navigation = useAppNavigation();
  const feed = useStationCache(state =>
    state.manifest?.feeds.find(({id}) => id === station.feedId),
  );
  return (
    <>
      <Section title="Opening hours">
        <Card className="gap-1.5">
          {station.openingHours ? (
            describeOpeningHours(station.openingHours).map(({days, hours}) => (
              <View key={days} className="flex-row justify-between gap-4">
                <Text color="foregroundMuted">{days}</Text>
                <Text className="shrink text-right">{hours}</Text>
              </View>
            ))
          ) : (
            <Text>No closing times listed</Text>
          )}
        </Card>
      </Section>
      <ListRow
        icon={Database}
        title="Data credits"
        subtitle={feed?.credit}
        onPress={() => navigation.navigate('DataCredits')}
      />
    </>
  );
}
