import Check from 'lucide-react-native/icons/check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {useConfirm, type Confirmation} from '@/shared/ui/sheet/useConfirm';
import {Text} from '@/shared/ui/Text';
import {useFinishedVideo} from '../model/useFinishedVideo';
import {useLeaveConfirmation} from '../model/useLeaveConfirmation';
import type {ExportFailure} from '../model/useVideoExport';

const FAILURE_TEXTS: Record<ExportFailure, {title: string; message: string}> = {
  diskFull: {title: 'Your phone is out of space', message: 'Free up about 150 MB and try again.'},
  interrupted: {
    title: 'The video was interrupted',
    message: 'Keep Wayvolt open while it is being made.',
  },
  failed: {title: "We couldn't make the video", message: 'Close other apps and try again.'},
};

const STOP_CONFIRMATION: Confirmation = {
  title: 'Stop making the video?',
  message: "It isn't finished yet, so nothing will be saved.",
  confirmLabel: 'Stop',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard this video?',
  message: "You haven't saved or shared it yet.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

interface CreatePanelProps {
  durationS: number;
  failure: ExportFailure | null;
  isDisabled: boolean;
  onCreate: () => void;
}

export function CreatePanel({
  durationS,
  failure,
  isDisabled,
  onCreate,
}: CreatePanelProps): ReactElement {
  return (
    <>
      {failure && <Banner icon={TriangleAlert} color="destructive" {...FAILURE_TEXTS[failure]} />}
      <Button
        label={`Create video · ${durationS} s`}
        icon={Clapperboard}
        variant="accent"
        isDisabled={isDisabled}
        onPress={onCreate}
      />
    </>
  );
}

export function ProgressPanel({
  percent,
  onCancel,
}: {
  percent: number;
  onCancel: () => void;
}): ReactElement {
  useLeaveConfirmation(true, STOP_CONFIRMATION);
  return (
    <>
      <View className="flex-row justify-between gap-3">
        <Text variant="subheader">Making your video</Text>
        <Text variant="subheader" color="primaryAction">{`${percent} %`}</Text>
      </View>
      <ProgressBar label="Making your video" fraction={percent / 100} />
      <Text variant="caption">Keep Wayvolt open. Nothing is uploaded.</Text>
      <Button label="Cancel" variant="secondary" className="mt-1" onPress={onCancel} />
    </>
  );
}

export function FinishedPanel({title, onEdit}: {title: string; onEdit: () => void}): ReactElement {
  const {saveStatus, isKept, save, share, openSettings} = useFinishedVideo(title);
  useLeaveConfirmation(!isKept, DISCARD_CONFIRMATION);
  const confirm = useConfirm();
  const isSaved = saveStatus === 'saved';

  async function requestEdit(): Promise<void> {
    if (isKept || (await confirm(DISCARD_CONFIRMATION))) {
      onEdit();
    }
  }

  return (
    <>
      <View className="flex-row items-center justify-between">
        <Text variant="subheader" role="status" className="shrink">
          {isSaved ? 'Saved to your photos' : 'Your video is ready'}
        </Text>
        <Button label="Edit" variant="plain" size="small" className="-mr-3" onPress={requestEdit} />
      </View>
      {saveStatus === 'denied' && (
        <Banner
          icon={ImageOff}
          title="No access to your photos"
          message="Allow it in Settings, or share the video."
          action={{label: 'Settings', onPress: openSettings}}
        />
      )}
      {saveStatus === 'failed' && (
        <Banner
          icon={TriangleAlert}
          color="destructive"
          title="We couldn't save the video"
          message="Check your phone's free space and try again."
        />
      )}
      <View className="flex-row gap-2">
        <Button
          label={isSaved ? 'Saved' : 'Save'}
          accessibilityLabel={isSaved ? 'Saved' : 'Save to photos'}
          icon={isSaved ? Check : Download}
          variant={isSaved ? 'secondary' : 'accent'}
          isBusy={saveStatus === 'saving'}
          isDisabled={isSaved}
          className="flex-1"
          onPress={save}
        />
        <Button
          label="Share"
          icon={Share}
          variant={isSaved ? 'accent' : 'secondary'}
          className="flex-1"
          onPress={share}
        />
      </View>
    </>
  );
}
