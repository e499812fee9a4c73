import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from './Chip';

export interface Choice<T> {
  value: T;
  label: string;
  icon?: LucideIcon;
}

interface ChoiceChipsProps<T> {
  /** The accessibility label of the group. */
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A wrapping row of chips, of which one is selected. */
export function ChoiceChips<T>({
  label,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {choices.map(choice => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}
