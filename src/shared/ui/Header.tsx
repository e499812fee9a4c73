import {DrawerActions, useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {FocusedStatusBar} from './FocusedStatusBar';
import {IconButton} from './IconButton';
import {Text} from './Text';

export function MenuButton({isFloating}: {isFloating?: boolean}): ReactElement {
  const navigation = useNavigation();
  const openDrawer = (): void => navigation.dispatch(DrawerActions.openDrawer());
  return <IconButton icon={Menu} label="Open menu" isFloating={isFloating} onPress={openDrawer} />;
}

export function BackButton({isFloating}: {isFloating?: boolean}): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      isFloating={isFloating}
      onPress={navigation.goBack}
    />
  );
}

export interface HeaderProps {
  title: string;
  /** Defaults to a `BackButton`. Tab screens pass a `MenuButton`. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Shown below the title, on the brand colour. */
  children?: ReactNode;
}

export function Header({
  title,
  leading = <BackButton />,
  actions,
  children,
}: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ThemeScope scheme="dark">
      <FocusedStatusBar />
      <View className="bg-headerBackground" style={{paddingTop: insets.top}}>
        <View className="min-h-16 flex-row items-center px-2">
          {leading}
          <Text variant="header" role="heading" numberOfLines={1} className="mx-2 flex-1">
            {title}
          </Text>
          {actions}
        </View>
        {children}
      </View>
    </ThemeScope>
  );
}
