import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_TITLE_LENGTH} from '@/domain/limits';
import {floatingShadow} from '@/shared/theme/shadows';
import {usePalette} from '@/shared/theme/ThemeScope';
import {MenuButton} from '@/shared/ui/Header';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';

const SEARCH_LABEL = 'Search name or address';

interface SearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  activeFilterCount: number;
  onOpenFilters: () => void;
}

export function SearchBar({
  text,
  onChangeText,
  activeFilterCount,
  onOpenFilters,
}: SearchBarProps): ReactElement {
  return (
    <View
      className="mx-4 min-h-[52px] flex-row items-center rounded-full border border-divider bg-card px-1"
      style={floatingShadow}>
      <MenuButton />
      <TextInput
        aria-label={SEARCH_LABEL}
        placeholder={SEARCH_LABEL}
        placeholderTextColor={usePalette().foregroundMuted}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_TITLE_LENGTH}
        maxFontSizeMultiplier={1.3}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 px-0 font-sans text-[1rem] text-foreground web:outline-none"
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label="Clear search text"
          color="foregroundMuted"
          onPress={() => onChangeText('')}
        />
      )}
      <View>
        <IconButton
          icon={SlidersHorizontal}
          label={activeFilterCount > 0 ? `Filters, ${activeFilterCount} active` : 'Filters'}
          onPress={onOpenFilters}
        />
        {activeFilterCount > 0 && (
          <View
            aria-hidden
            className="pointer-events-none absolute right-0.5 top-0.5 size-[18px] items-center justify-center rounded-full bg-primaryAction">
            <Text variant="smallBold" color="onPrimaryAction" allowFontScaling={false}>
              {activeFilterCount}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
