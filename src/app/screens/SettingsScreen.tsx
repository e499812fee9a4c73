import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {AccountSettings} from '@/features/account/ui/AccountSettings';
import {StationSettings} from '@/features/charging/ui/StationSettings';
import {DisplaySettings} from '@/features/settings/ui/DisplaySettings';
import {ImportSettings} from '@/features/trip-import/ui/ImportSettings';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen title="Settings">
      <AccountSettings />
      <DisplaySettings />
      <StationSettings />
      <ImportSettings />
      <Section title="About">
        <ListRow
          icon={Sparkles}
          title="Show the tour again"
          onPress={() => navigation.navigate('Tour')}
        />
        <ListRow icon={Scale} title="Licences" onPress={() => navigation.navigate('Licences')} />
        <ListRow
          icon={Stethoscope}
          title="Diagnostics"
          subtitle="Details to share when something goes wrong"
          onPress={() => navigation.navigate('Diagnostics')}
        />
      </Section>
    </Screen>
  );
}
