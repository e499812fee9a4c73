import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {floatingShadow} from '@/shared/theme/shadows';

interface RecordingPanelProps {
  /** Stays visible below the content, which scrolls on a small screen. */
  footer: ReactNode;
  children: ReactNode;
}

export function RecordingPanel({footer, children}: RecordingPanelProps): ReactElement {
  return (
    <View style={floatingShadow} className="max-h-[76%] rounded-t-sheet bg-card pb-4 pt-5">
      <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-5">
        {children}
      </ScrollView>
      <View className="gap-2.5 px-5 pt-4">{footer}</View>
    </View>
  );
}
