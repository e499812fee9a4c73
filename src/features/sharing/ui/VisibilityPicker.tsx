import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {VISIBILITY_LABELS} from '@/domain/format/labels';
import {VISIBILITIES, type Visibility} from '@/domain/trips/trip';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

const OPTIONS: Record<Visibility, {icon: LucideIcon; description: string}> = {
  private: {icon: Lock, description: 'Only you'},
  friends: {icon: Users, description: 'Your friends see it in their feed'},
  public: {icon: Globe, description: 'Anyone. It also appears in Discover'},
};

export function VisibilityPicker({
  value,
  onChange,
}: {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label="Who can see this trip"
      className={clsx(CARD_CLASSES, 'px-4')}>
      {VISIBILITIES.map((visibility, index) => {
        const {icon, description} = OPTIONS[visibility];
        const isSelected = visibility === value;
        const color = isSelected ? 'primaryAction' : 'foregroundMuted';
        return (
          <Pressable
            key={visibility}
            role="radio"
            aria-label={VISIBILITY_LABELS[visibility]}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={() => onChange(visibility)}
            className={clsx(
              'flex-row items-center gap-3.5 py-2.5 active:opacity-70',
              index > 0 && 'border-t border-divider',
            )}>
            <Icon as={icon} size={22} color={color} />
            <View className="flex-1">
              <Text variant="rowTitle">{VISIBILITY_LABELS[visibility]}</Text>
              <Text variant="caption">{description}</Text>
            </View>
            <Icon as={isSelected ? CircleCheck : CircleIcon} size={24} color={color} />
          </Pressable>
        );
      })}
    </View>
  );
}
