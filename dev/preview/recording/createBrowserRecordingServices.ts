import type {PickedDocument} from '@/shared/services/recordingServices';
import type {FakeServices} from '../../fakes/createFakeServices';
import type {FakeRecordingServices} from '../../fakes/recording/createFakeRecordingServices';
import {restorePlaybackState} from './playbackState';

function toDocument(file: File): PickedDocument {
  const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return {name: file.name, byteCount: file.size, readBytes};
}

function pickDocument(): Promise<PickedDocument | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toDocument(file) : null);
    });
    input.click();
  });
}

export function createBrowserRecordingServices(
  fakes: FakeServices,
): Partial<FakeRecordingServices> {
  restorePlaybackState(fakes.device);
  return {documentPicker: {...fakes.documentPicker, pickDocument}};
}
