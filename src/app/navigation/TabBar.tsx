import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Compass from 'lucide-react-native/icons/compass';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {RecordingBar} from '@/features/recording/ui/RecordingBar';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

const TAB_ICONS: Record<string, LucideIcon> = {
  Charge: Zap,
  Record: CircleDot,
  Journal: BookOpen,
  Explore: Compass,
};

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const activeName = state.routes[state.index].name;
  return (
    <View className="bg-card">
      {activeName !== 'Record' && <RecordingBar onPress={() => navigation.navigate('Record')} />}
      <View
        role="tablist"
        className="flex-row border-t border-divider"
        style={{paddingBottom: insets.bottom}}>
        {state.routes.map(({key, name}) => {
          const isActive = name === activeName;
          const color = isActive ? 'primaryAction' : 'foregroundMuted';
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-1 pb-1.5 pt-2 active:opacity-70">
              <View
                className={clsx(
                  'h-[30px] w-14 items-center justify-center overflow-hidden rounded-full',
                  isActive && 'bg-primaryAction/15',
                )}>
                <Icon as={TAB_ICONS[name]} size={22} color={color} />
              </View>
              <Text
                variant={isActive ? 'smallBold' : 'small'}
                color={color}
                maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
