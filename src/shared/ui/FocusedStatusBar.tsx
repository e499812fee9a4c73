import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {useScheme} from '@/shared/theme/ThemeScope';

/** Matches the status bar to the enclosing `ThemeScope` while the screen is focused. */
export function FocusedStatusBar(): ReactElement | null {
  const barStyle = useScheme() === 'dark' ? 'light-content' : 'dark-content';
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
