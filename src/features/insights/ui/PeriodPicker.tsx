import Calendar from 'lucide-react-native/icons/calendar';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Chip} from '@/shared/ui/Chip';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {Sheet} from '@/shared/ui/sheet/Sheet';

interface PeriodPickerProps {
  years: number[];
  year: number | null;
  onChange: (year: number | null) => void;
}

function formatPeriod(year: number | null): string {
  return year === null ? 'All time' : String(year);
}

export function PeriodPicker({years, year, onChange}: PeriodPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectYear(selectedYear: number | null): void {
    setIsOpen(false);
    onChange(selectedYear);
  }

  return (
    <View className="mr-2">
      <ThemeScope scheme="light">
        <Chip icon={Calendar} label={formatPeriod(year)} onPress={() => setIsOpen(true)} />
      </ThemeScope>
      <Sheet isOpen={isOpen} title="Show insights for" onClose={() => setIsOpen(false)}>
        <ChoiceChips
          label="Period"
          choices={[null, ...years].map(value => ({value, label: formatPeriod(value)}))}
          value={year}
          onChange={selectYear}
        />
      </Sheet>
    </View>
  );
}
