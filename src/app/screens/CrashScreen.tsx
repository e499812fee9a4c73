import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useColorScheme, View} from 'react-native';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {EmptyState} from '@/shared/ui/EmptyState';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <ThemeScope scheme={useColorScheme() === 'dark' ? 'dark' : 'light'} style={{flex: 1}}>
      <View className="flex-1 bg-background">
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Wayvolt ran into a problem. Your saved trips are still on this phone."
          action={{label: 'Try again', onPress: resetErrorBoundary}}
        />
      </View>
    </ThemeScope>
  );
}
