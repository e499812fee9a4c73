import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PushPayload} from '@/domain/alerts/pushPayload';
import {floatingShadow} from '@/shared/theme/shadows';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/Toast';

interface NotificationBannerProps {
  payload: PushPayload;
  onOpen: () => void;
  onDismiss: () => void;
}

/** A push in the foreground. It has no timeout, because a driver may not be looking. */
export function NotificationBanner({
  payload,
  onOpen,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const top = useSafeAreaInsets().top + 4;
  const showToast = useToast();
  // An earlier toast would cover the banner.
  useEffect(() => showToast(null), [payload.id, showToast]);

  return (
    <ThemeScope scheme="dark" style={{position: 'absolute', top, left: 8, right: 8}}>
      <View
        role="alert"
        style={floatingShadow}
        className="flex-row items-center rounded-card border border-accent bg-headerBackground pr-1">
        <Pressable
          role="button"
          onPress={() => onOpen()}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-70">
          <View className="size-11 items-center justify-center rounded-full bg-accent">
            <Icon as={BellRing} size={22} color="onAccent" />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle" numberOfLines={2}>
              {payload.title}
            </Text>
            <Text variant="captionMedium" numberOfLines={2}>
              {payload.body}
            </Text>
          </View>
        </Pressable>
        <IconButton icon={X} label="Dismiss notification" onPress={onDismiss} />
      </View>
    </ThemeScope>
  );
}
