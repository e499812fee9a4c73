import {createContext, use, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {floatingShadow} from '@/shared/theme/shadows';
import {ThemeScope, useScheme} from '@/shared/theme/ThemeScope';
import type {Action} from './Banner';
import {Button} from './Button';
import {Text} from './Text';

interface Toast {
  message: string;
  action?: Action;
}

const TOAST_DURATION_MS = 5_000;
// Below the header row. At the bottom, a toast would cover the main action or be under the keyboard.
const TOP_OFFSET = 68;

const ToastContext = createContext<(toast: Toast | null) => void>(() => {
  throw new Error('useToast requires a ToastProvider');
});

/** Returns a function that shows a short message above every screen and sheet. Null hides it. */
export function useToast(): (toast: Toast | null) => void {
  return use(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();
  const inverseScheme = useScheme() === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <ThemeScope
          scheme={inverseScheme}
          style={{
            position: 'absolute',
            left: 16,
            right: 16,
            top: insets.top + TOP_OFFSET,
            pointerEvents: toast.action ? 'auto' : 'none',
          }}>
          <View
            role="status"
            style={floatingShadow}
            className="flex-row items-center rounded-button border border-divider bg-card pl-4 pr-2">
            <Text variant="captionMedium" className="flex-1 py-3.5 pr-2">
              {toast.message}
            </Text>
            {toast.action && (
              <Button label={toast.action.label} variant="plain" size="small" onPress={runAction} />
            )}
          </View>
        </ThemeScope>
      )}
    </ToastContext>
  );
}
