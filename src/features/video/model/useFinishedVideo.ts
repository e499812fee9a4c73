import {useState} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import {useToast} from '@/shared/ui/Toast';
import {VIDEO_PATH} from './exportVideo';

export interface FinishedVideo {
  saveStatus: 'unsaved' | 'saving' | 'saved' | 'denied' | 'failed';
  /** True once the video has been saved or shared. */
  isKept: boolean;
  save: () => Promise<void>;
  share: () => Promise<void>;
  openSettings: () => void;
}

export function useFinishedVideo(title: string): FinishedVideo {
  const services = useServices();
  const showToast = useToast();
  const [saveStatus, setSaveStatus] = useState<FinishedVideo['saveStatus']>('unsaved');
  const [isShared, setIsShared] = useState(false);
  const uri = services.files.getUri(VIDEO_PATH);

  async function save(): Promise<void> {
    setSaveStatus('saving');
    setSaveStatus(await services.videoLibrary.saveVideo(uri).catch(() => 'failed' as const));
  }

  async function share(): Promise<void> {
    try {
      const outcome = await services.share.open({
        kind: 'files',
        title,
        uris: [uri],
        mimeType: 'video/mp4',
      });
      setIsShared(isShared || outcome === 'shared');
    } catch {
      showToast({message: "We couldn't share the video. Try again, or save it first."});
    }
  }

  return {
    saveStatus,
    isKept: isShared || saveStatus === 'saved',
    save,
    share,
    openSettings: () => void services.permissions.openSettings(),
  };
}
