import CircleOff from 'lucide-react-native/icons/circle-off';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatAge} from '@/domain/format/dates';
import {joinMeasurement, measureProximity} from '@/domain/format/measurements';
import {computeDistanceM} from '@/domain/geo/coordinates';
import {getGroupKey, groupConnectors} from '@/domain/stations/connectorGroups';
import type {Station} from '@/domain/stations/station';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useCurrentTime} from '@/entities/station/model/useIsStatusStale';
import {useUserPosition} from '@/entities/station/model/userPosition';
import type {StationResult} from '@/entities/station/model/useStation';
import {StaleStatusBanner} from '@/entities/station/ui/StaleStatusBanner';
import {Banner} from '@/shared/ui/Banner';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {ChargeEstimateCard} from './ChargeEstimateCard';
import {ConnectorCard} from './ConnectorCard';
import {DirectionsButton} from './DirectionsButton';
import {StationFacts} from './StationFacts';

const LONG_NAME_LENGTH = 32;

interface StationContentProps extends Pick<
  StationResult,
  'isStale' | 'isRemoved' | 'isAwaitingStatus'
> {
  station: Station;
  alertButton: ReactNode;
  alertCard: ReactNode;
}

function StationHeading({station}: {station: Station}): ReactElement {
  const position = useUserPosition();
  const units = useUnits();
  const distance =
    position && joinMeasurement(measureProximity(computeDistanceM(position, station), units));
  return (
    <View className="gap-0.5">
      <Text variant="label">{station.operatorName}</Text>
      <Text variant={station.name.length > LONG_NAME_LENGTH ? 'header' : 'title'} role="heading">
        {station.name}
      </Text>
      <Text color="foregroundMuted" selectable>
        {[station.address, distance?.replace(' ', '\u00a0')].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function StationContent(props: StationContentProps): ReactElement {
  const {station, isStale, isRemoved, isAwaitingStatus, alertButton, alertCard} = props;
  const insets = useSafeAreaInsets();
  const age = formatAge(useCurrentTime() - Date.parse(station.updatedAt));
  const showsStaleBanner = isStale && !isRemoved && !isAwaitingStatus;
  return (
    <ScrollView tabIndex={0}>
      <View className="gap-4 px-5" style={{paddingBottom: insets.bottom + 20}}>
        <StationHeading station={station} />
        <View className="flex-row flex-wrap gap-2.5">
          <DirectionsButton station={station} />
          {!isRemoved && alertButton}
        </View>
        {isRemoved && (
          <Banner
            icon={CircleOff}
            title="No longer listed"
            message="The operator has removed this station. These are its last known details."
          />
        )}
        {showsStaleBanner && <StaleStatusBanner updatedAt={station.updatedAt} />}
        {alertCard}
        <Section
          title="Connectors"
          accessory={!showsStaleBanner && <Text variant="caption">Updated {age}</Text>}>
          {groupConnectors(station.connectors).map(connectors => (
            <ConnectorCard
              key={getGroupKey(connectors[0])}
              connectors={connectors}
              stationConnectors={station.connectors}
              isStale={isStale}
            />
          ))}
          <ChargeEstimateCard station={station} />
        </Section>
        <StationFacts station={station} />
      </View>
    </ScrollView>
  );
}
