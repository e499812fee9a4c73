import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Trip} from '@/domain/trips/trip';
import {useIsOnline} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {useShareLink} from '../model/useShareLink';

export function ShareLinkCard({trip, isPending}: {trip: Trip; isPending: boolean}): ReactElement {
  const {url, isBusy, copyLink, shareLink, revokeLink} = useShareLink(trip, isPending);
  const isOnline = useIsOnline();
  // A link handed out before the server has the settings would show the earlier ones.
  const buttonProps = {size: 'small', isDisabled: isBusy || isPending || !isOnline} as const;
  return (
    <Card className="gap-3">
      <Text variant="caption">
        {isOnline
          ? 'Anyone with the link can open this trip in a browser, without an account.'
          : 'Go online to copy, share or revoke the link.'}
      </Text>
      {url && (
        <View className="rounded-input bg-cardMuted px-3 py-2.5">
          <Text variant="captionMedium" numberOfLines={1} ellipsizeMode="middle" selectable>
            {url}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          label="Share link"
          icon={Share2}
          className="grow"
          onPress={shareLink}
        />
        <Button
          {...buttonProps}
          label="Copy link"
          icon={Copy}
          variant="secondary"
          className="grow"
          onPress={copyLink}
        />
      </View>
      {url && (
        <Button
          size="small"
          label="Revoke link"
          variant="destructive"
          isDisabled={isBusy || !isOnline}
          onPress={revokeLink}
        />
      )}
    </Card>
  );
}
