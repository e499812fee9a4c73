import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {usePalette} from '@/shared/theme/ThemeScope';
import type {Action} from './Banner';
import {Button} from './Button';
import {Icon} from './Icon';
import {MapBackdrop} from './MapBackdrop';
import {Text} from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
}

/** Below this window height, the full-size picture would push the action off the screen. */
const COMPACT_WINDOW_HEIGHT = 700;

function Illustration({icon}: {icon: LucideIcon}): ReactElement {
  const palette = usePalette();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden rounded-sheet border border-divider',
        isCompact ? 'h-20 w-40' : 'h-32 w-48',
      )}>
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 60 360 240" preserveAspectRatio="xMidYMid slice">
          <MapBackdrop />
          <Path
            d="M48 252C100 262 96 196 150 190S250 170 262 136 290 104 316 104"
            stroke={palette.routeLine}
            strokeWidth={7}
            strokeLinecap="round"
            strokeDasharray="1 15"
            fill="none"
          />
          <Circle
            cx={48}
            cy={252}
            r={10}
            fill={palette.statusAvailable}
            stroke={palette.card}
            strokeWidth={4}
          />
        </Svg>
      </View>
      <View className="size-16 items-center justify-center rounded-full border-4 border-card bg-headerBackground">
        <Icon as={icon} size={28} color="accent" />
      </View>
    </View>
  );
}

/** The layout of empty, error, offline and signed-out states: a picture, a sentence, an action. */
export function EmptyState({icon, title, message, action}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-6">
      <Illustration icon={icon} />
      <Text variant="header" role="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="foregroundMuted" className="max-w-[320px] text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-[200px]" />}
    </View>
  );
}
