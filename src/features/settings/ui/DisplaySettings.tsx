import type {ReactElement} from 'react';
import {useSetting, type Settings} from '@/entities/settings/model/settingsStore';
import {useSaveSettings} from '@/entities/settings/model/useSaveSettings';
import {Card} from '@/shared/ui/Card';
import {ChoiceChips, type Choice} from '@/shared/ui/ChoiceChips';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';

const UNIT_CHOICES: Choice<Settings['units']>[] = [
  {value: 'metric', label: 'Kilometres'},
  {value: 'imperial', label: 'Miles'},
];

const THEME_CHOICES: Choice<Settings['theme']>[] = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function DisplaySettings(): ReactElement {
  const saveSettings = useSaveSettings();
  const units = useSetting('units');
  const theme = useSetting('theme');
  return (
    <Section title="Display">
      <Card className="gap-1">
        <Text variant="rowTitle">Units</Text>
        <ChoiceChips
          label="Units"
          choices={UNIT_CHOICES}
          value={units}
          onChange={value => saveSettings({units: value})}
        />
        <Text variant="rowTitle" className="mt-2">
          Theme
        </Text>
        <ChoiceChips
          label="Theme"
          choices={THEME_CHOICES}
          value={theme}
          onChange={value => saveSettings({theme: value})}
        />
      </Card>
    </Section>
  );
}
