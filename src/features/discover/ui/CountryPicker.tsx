import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {getCountryName} from '@/domain/format/countries';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {SearchField} from '@/shared/ui/SearchField';
import {Text} from '@/shared/ui/Text';
import {searchCountries} from '../model/searchCountries';

interface CountryPickerProps {
  /** Country codes to offer before the user types. */
  suggestions: string[];
  value: string | null;
  onChange: (country: string | null) => void;
}

export function CountryPicker({suggestions, value, onChange}: CountryPickerProps): ReactElement {
  const [text, setText] = useState('');
  const codes = text.trim() ? searchCountries(text) : [null, value, ...suggestions];
  const choices = [...new Set(codes)].map(code => ({
    value: code,
    label: code === null ? 'Any country' : getCountryName(code),
  }));
  return (
    <View className="min-h-40 gap-3">
      <SearchField label="Search countries" value={text} onChangeText={setText} />
      {choices.length > 0 ? (
        <ChoiceChips label="Country" choices={choices} value={value} onChange={onChange} />
      ) : (
        <Text color="foregroundMuted">No country has that name. Try its English name.</Text>
      )}
    </View>
  );
}
