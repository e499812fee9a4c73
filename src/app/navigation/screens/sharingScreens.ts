import {FriendsScreen} from '@/features/friends/ui/FriendsScreen';
import {SharedTripScreen} from '@/features/sharing/ui/SharedTripScreen';
import {SharePhotosScreen} from '@/features/sharing/ui/SharePhotosScreen';
import {SharingPreviewScreen} from '@/features/sharing/ui/SharingPreviewScreen';
import type {StackScreens} from '../stackScreens';

export const sharingScreens: StackScreens = {
  Friends: FriendsScreen,
  SharedTrip: SharedTripScreen,
  LinkedTrip: SharedTripScreen,
  SharingPreview: SharingPreviewScreen,
  SharePhotos: SharePhotosScreen,
};
