import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useProfile} from '@/entities/account/model/profileStore';
import {Avatar} from '@/entities/account/ui/Avatar';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {Text} from '@/shared/ui/Text';
import {useAccount} from '../model/useAccount';
import {ProfileSheet} from './ProfileSheet';

export function ProfileCard(): ReactElement | null {
  const {data: account, isLoading} = useAccount();
  const profile = useProfile() ?? account?.profile;
  const [isEditing, setIsEditing] = useState(false);

  if (!profile) {
    return isLoading ? <SkeletonList label="Loading your profile" rowCount={1} /> : null;
  }
  return (
    <Card className="flex-row items-center gap-3.5">
      <Avatar displayName={profile.displayName} size={64} />
      <View className="flex-1">
        <Text variant="subheader" numberOfLines={2}>
          {profile.displayName}
        </Text>
        <Text variant="captionMedium" color="primaryAction" numberOfLines={1}>
          @{profile.handle}
        </Text>
        {account && (
          <Text variant="caption" numberOfLines={1}>
            {account.contact}
          </Text>
        )}
      </View>
      <IconButton
        icon={Pencil}
        label="Edit profile"
        color="primaryAction"
        onPress={() => setIsEditing(true)}
      />
      <ProfileSheet profile={profile} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </Card>
  );
}
