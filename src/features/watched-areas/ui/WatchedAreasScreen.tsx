import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {AreaSubscription} from '@/domain/alerts/areaSubscription';
import {MAX_AREA_SUBSCRIPTIONS} from '@/domain/limits';
import {SignedOutState} from '@/entities/account/ui/SignedOutState';
import {SubscriptionList} from '@/entities/push/ui/SubscriptionList';
import {useUserId} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {useAreas} from '../model/useAreas';
import {AreaCard} from './AreaCard';
import {AreaMap} from './AreaMap';

const MAP_PADDING = {top: 20, right: 20, bottom: 20, left: 20};

function AreaOverview({areas}: {areas: AreaSubscription[]}): ReactElement {
  const count = (
    <Text variant="caption">
      {areas.length} of {MAX_AREA_SUBSCRIPTIONS}
    </Text>
  );
  return (
    <>
      <View className="h-52 overflow-hidden rounded-card border border-divider">
        <AreaMap areas={areas} padding={MAP_PADDING} />
      </View>
      <Section title="Your areas" accessory={count}>
        {areas.length >= MAX_AREA_SUBSCRIPTIONS && (
          <Text variant="caption">That's the most you can watch. Delete one to add another.</Text>
        )}
        {areas.map(area => (
          <AreaCard key={area.id} area={area} />
        ))}
      </Section>
    </>
  );
}

export function WatchedAreasScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useAreas();
  const areaCount = query.data?.length ?? 0;
  const addAction = {label: 'Add an area', onPress: () => navigation.navigate('AreaEditor', {})};
  const addButton = (
    <Button {...addAction} icon={Plus} isDisabled={areaCount >= MAX_AREA_SUBSCRIPTIONS} />
  );
  const emptyState = (
    <EmptyState
      icon={Radar}
      title="No watched areas yet"
      message="Draw a circle around home or work, and we'll tell you when a new station opens there."
      action={addAction}
    />
  );
  return (
    <Screen title="Watched areas" footer={areaCount > 0 && addButton}>
      {useUserId() ? (
        <SubscriptionList query={query} itemsName="areas" emptyState={emptyState}>
          {areas => <AreaOverview areas={areas} />}
        </SubscriptionList>
      ) : (
        <SignedOutState
          icon={Radar}
          title="Hear about new stations"
          message="Sign in to watch the places where you charge, and we'll tell you when a station opens."
        />
      )}
    </Screen>
  );
}
