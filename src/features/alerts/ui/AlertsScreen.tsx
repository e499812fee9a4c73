import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import type {ConnectorAlert} from '@/domain/alerts/connectorAlert';
import {MAX_ACTIVE_ALERTS} from '@/domain/limits';
import {SignedOutState} from '@/entities/account/ui/SignedOutState';
import {SubscriptionList} from '@/entities/push/ui/SubscriptionList';
import {useUserId} from '@/shared/container/useAppContainer';
import {useOpenTab} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import {selectActiveAlerts, useAlerts} from '../model/useAlerts';
import {AlertRow} from './AlertRow';

const HOW_TO_MESSAGE =
  'At a busy station, tap "Alert me when free" and we\'ll tell you as soon as you can plug in.';

function AlertSections({alerts}: {alerts: ConnectorAlert[]}): ReactElement {
  const activeAlerts = selectActiveAlerts(alerts);
  const endedAlerts = alerts
    .filter(alert => alert.state !== 'active')
    .sort((a, b) => b.endedAt! - a.endedAt!);
  const count = (
    <Text variant="caption">
      {activeAlerts.length} of {MAX_ACTIVE_ALERTS}
    </Text>
  );
  return (
    <>
      <Section title="Active" accessory={count}>
        {activeAlerts.length === 0 && <Text variant="caption">{HOW_TO_MESSAGE}</Text>}
        {activeAlerts.length >= MAX_ACTIVE_ALERTS && (
          <Text variant="caption">That's the most you can have. Cancel one to add another.</Text>
        )}
        {activeAlerts.map(alert => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </Section>
      {endedAlerts.length > 0 && (
        <Section title="Earlier">
          {endedAlerts.map(alert => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </Section>
      )}
    </>
  );
}

export function AlertsScreen(): ReactElement {
  const openTab = useOpenTab();
  const query = useAlerts();
  const emptyState = (
    <EmptyState
      icon={Bell}
      title="No alerts yet"
      message={HOW_TO_MESSAGE}
      action={{label: 'Find a station', onPress: () => openTab('Charge')}}
    />
  );
  return (
    <Screen title="Alerts">
      {useUserId() ? (
        <SubscriptionList query={query} itemsName="alerts" emptyState={emptyState}>
          {alerts => <AlertSections alerts={alerts} />}
        </SubscriptionList>
      ) : (
        <SignedOutState
          icon={Bell}
          title="Know when it's your turn"
          message="Sign in, and we'll tell you as soon as a connector at a busy station is free."
        />
      )}
    </Screen>
  );
}
