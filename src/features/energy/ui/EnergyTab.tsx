import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Car from 'lucide-react-native/icons/car';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Trip} from '@/domain/trips/trip';
import type {ChargeStopFormOptions} from '@/entities/charge-stop/model/useChargeStopForm';
import {ChargeStopFormSheet} from '@/entities/charge-stop/ui/ChargeStopFormSheet';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {Text} from '@/shared/ui/Text';
import {useTripEnergy} from '../model/useTripEnergy';
import {ChargeSuggestionList} from './ChargeSuggestionList';
import {ConsumptionCard} from './ConsumptionCard';
import {DriveTimeline} from './DriveTimeline';
import {ReadingsRow} from './ReadingsRow';
import {ReadingsSheet} from './ReadingsSheet';

type ChargeDraft = Pick<ChargeStopFormOptions, 'chargeStop' | 'site' | 'initialTime'>;

function hasReadings({batteryKwh, batteryStartPct, batteryEndPct}: Trip): boolean {
  return (batteryKwh ?? batteryStartPct ?? batteryEndPct) !== null;
}

export function EnergyTab({tripId}: {tripId: string}): ReactElement {
  const {drives, isJourney, chargeStops, routes, hasRouteError, retryRoutes} =
    useTripEnergy(tripId);
  const [editedDrive, setEditedDrive] = useState<Trip | null>(null);
  const [chargeDraft, setChargeDraft] = useState<ChargeDraft | null>(null);

  if (drives.length === 0) {
    return (
      <EmptyState
        icon={Car}
        title="EV figures are for drives"
        message="Driving trips show their battery levels, charges and consumption here. If this was a drive before, change it back to see them again."
      />
    );
  }

  const hasEnergyData = chargeStops.length > 0 || drives.some(hasReadings);
  return (
    <View className="gap-3">
      {hasEnergyData && <ConsumptionCard drives={drives} chargeStops={chargeStops} />}
      {routes?.map((route, index) => (
        <ChargeSuggestionList
          key={drives[index].id}
          drive={drives[index]}
          route={route}
          chargeStops={chargeStops}
          onAccept={site => setChargeDraft({site, initialTime: site.startAt})}
        />
      ))}
      {!hasEnergyData && (
        <EmptyState
          icon={BatteryCharging}
          title="Drove an EV?"
          message="Add the battery level at the start and the end to see what this drive used."
          action={{label: 'Add battery readings', onPress: () => setEditedDrive(drives[0])}}
        />
      )}
      {hasEnergyData && hasRouteError && (
        <Banner
          icon={CloudOff}
          title="Stretches need the route"
          message="We couldn't load it on this phone."
          action={{label: 'Retry', onPress: retryRoutes}}
        />
      )}
      {hasEnergyData && !routes && !hasRouteError && (
        <SkeletonList label="Loading stretches" rowCount={1} />
      )}
      {hasEnergyData &&
        drives.map((drive, index) => (
          <View key={drive.id} className="gap-2">
            {isJourney && (
              <Text variant="label" role="heading" className="mt-2">
                {drive.title}
              </Text>
            )}
            <DriveTimeline
              drive={drive}
              route={routes?.[index] ?? null}
              chargeStops={chargeStops}
              onEditReadings={() => setEditedDrive(drive)}
              onEditCharge={chargeStop => setChargeDraft({chargeStop})}
            />
            <ReadingsRow drive={drive} onPress={() => setEditedDrive(drive)} />
          </View>
        ))}
      <Button
        icon={PlugZap}
        label="Log a charge"
        variant={hasEnergyData ? 'primary' : 'plain'}
        onPress={() => setChargeDraft({})}
      />
      <ReadingsSheet drive={editedDrive} onClose={() => setEditedDrive(null)} />
      <ChargeStopFormSheet
        {...chargeDraft}
        isOpen={chargeDraft !== null}
        parts={drives}
        onClose={() => setChargeDraft(null)}
      />
    </View>
  );
}
