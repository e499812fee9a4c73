import {useQuery} from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '@/shared/container/useAppContainer';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ErrorState} from '@/shared/ui/ErrorState';
import {FocusedStatusBar} from '@/shared/ui/FocusedStatusBar';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import {PreviewSkeleton} from './PreviewFrame';
import {VideoEditor} from './VideoEditor';

export function VideoMakerScreen({route, navigation}: ScreenProps<'VideoMaker'>): ReactElement {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const {
    data: graphics,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['graphics'],
    queryFn: () => services.loadGraphics(),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

  function renderContent(): ReactElement {
    if (graphics) {
      return <VideoEditor tripId={route.params.tripId} graphics={graphics} />;
    }
    return isError ? (
      <ErrorState
        title="The video maker didn't start"
        message="We couldn't load what it needs to draw. Try again in a moment."
        onRetry={() => void refetch()}
      />
    ) : (
      <PreviewSkeleton />
    );
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <FocusedStatusBar />
      <View className="min-h-14 flex-row items-center px-2">
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
        <Text variant="header" role="heading" numberOfLines={1} className="mx-2 flex-1">
          Make a video
        </Text>
      </View>
      {renderContent()}
    </View>
  );
}
