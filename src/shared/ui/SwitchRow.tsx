import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Text} from './Text';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={clsx(
        'min-h-11 flex-row items-center gap-4 active:opacity-70',
        isDisabled && 'opacity-40',
      )}>
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <View
        className={clsx(
          'w-[50px] rounded-full p-[3px]',
          isOn ? 'items-end bg-primaryAction' : 'items-start bg-foregroundMuted/60',
        )}>
        <View className="size-6 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
