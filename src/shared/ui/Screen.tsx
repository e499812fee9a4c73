import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Header, type HeaderProps} from './Header';

interface ScreenProps extends Omit<HeaderProps, 'children'> {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack screen: the brand header above scrolling content. A list screen uses `Header` itself. */
export function Screen({footer, children, ...headerProps}: ScreenProps): ReactElement {
  const bottomPadding = {paddingBottom: useSafeAreaInsets().bottom + 16};
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        <Header {...headerProps} />
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow">
          <View className="grow gap-5 p-4" style={footer ? undefined : bottomPadding}>
            {children}
          </View>
        </ScrollView>
        {footer ? (
          <View className="gap-2 border-t border-divider px-4 pt-3" style={bottomPadding}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
