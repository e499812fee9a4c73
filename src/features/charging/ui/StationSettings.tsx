import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {getCountryName} from '@/domain/format/countries';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';
import {useSavedCountries} from '../model/useSavedCountries';
import {describeCountrySize, SavedCountryCard} from './SavedCountryCard';

export function StationSettings(): ReactElement {
  const navigation = useAppNavigation();
  const {saved, unsaved, saveCountry, removeCountry} = useSavedCountries();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseCountry(country: string): void {
    setIsChoosing(false);
    saveCountry(country);
  }

  return (
    <Section title="Offline stations">
      {saved.map(coverage => (
        <SavedCountryCard
          key={coverage.country}
          coverage={coverage}
          onRemove={() => removeCountry(coverage)}
        />
      ))}
      <ListRow
        icon={CloudDownload}
        title="Save a country"
        subtitle="Search and browse its stations without signal"
        onPress={() => setIsChoosing(true)}
      />
      <ListRow
        icon={Database}
        title="Station data credits"
        onPress={() => navigation.navigate('DataCredits')}
      />
      <Sheet isOpen={isChoosing} title="Save a country" onClose={() => setIsChoosing(false)}>
        <View className="gap-2">
          {unsaved.map(coverage => (
            <ListRow
              key={coverage.country}
              icon={Download}
              title={getCountryName(coverage.country)}
              subtitle={describeCountrySize(coverage)}
              onPress={() => chooseCountry(coverage.country)}
            />
          ))}
          {unsaved.length === 0 && (
            <Text color="foregroundMuted">
              {saved.length > 0
                ? 'Every country that Wayvolt covers is already saved.'
                : 'The list of countries appears once the charging map has loaded.'}
            </Text>
          )}
        </View>
      </Sheet>
    </Section>
  );
}
