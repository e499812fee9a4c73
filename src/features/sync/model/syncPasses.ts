import pLimit from 'p-limit';
import type {Moment} from '@/domain/moments/moment';
import {listPendingPhotos, listUploadableIds} from '@/entities/account/model/pendingChanges';
import {getSettingsStore} from '@/entities/settings/model/settingsStore';
import {withMediaTimeout} from '@/shared/api/timeouts';
import type {AppContainer} from '@/shared/container/appContainer';
import {openSession} from '../api/openSession';
import {pullRecords} from '../api/pullRecords';
import {pushRecord} from '../api/pushRecord';
import type {Attempt} from './retryQueue';
import {assertActive, type SyncContext, type SyncSource} from './syncSource';

const RECORD_CONCURRENCY = 6;
const PHOTO_CONCURRENCY = 2;

/** Pulls, then uploads the pending records. */
export async function runRecordPass(
  context: SyncContext,
  sources: SyncSource[],
  attempt: Attempt,
): Promise<void> {
  if (!(await attempt('session', () => openSession(context)))) {
    return;
  }
  const serverTime = context.container.database.getTime();
  await Promise.all(
    sources.map(source =>
      attempt(`pull/${source.repository.name}`, async () => {
        await pullRecords(context, source.repository, serverTime);
        await source.removeUnusedAttachments?.();
      }),
    ),
  );
  for (const source of sources) {
    const {repository} = source;
    const ids = listUploadableIds(context.container.repositories, repository);
    await pLimit(RECORD_CONCURRENCY).map(ids, id => {
      // With the clocks in the key, a new edit does not wait out the backoff of the old version.
      const clocks = Object.values(repository.getPending(id)?.clocks ?? {});
      return attempt([repository.name, id, ...clocks].join('/'), () =>
        pushRecord(context, source, id),
      );
    });
  }
}

function isWaitingForWifi(container: AppContainer): boolean {
  const {uploadsPhotosOnWifiOnly} = getSettingsStore(container).getState();
  return uploadsPhotosOnWifiOnly && !container.environment.getState().isWifi;
}

async function uploadPhoto(context: SyncContext, {id, mediaUri}: Moment): Promise<void> {
  const {services, repositories} = context.container;
  // Without a file, the photo was deleted meanwhile or is another device's to upload.
  if (isWaitingForWifi(context.container) || !(await services.files.exists(mediaUri!))) {
    return;
  }
  assertActive(context);
  const {url} = await withMediaTimeout(services.mediaStore.put(mediaUri!));
  assertActive(context);
  await repositories.moments.update(id, {mediaUrl: url});
}

/** Removes what deleted records left behind, which frees photo quota, then uploads photos. */
export async function runAttachmentPass(
  context: SyncContext,
  sources: SyncSource[],
  attempt: Attempt,
): Promise<void> {
  const limit = pLimit(PHOTO_CONCURRENCY);
  for (const source of sources) {
    const {repository} = source;
    const deletedRecords = repository.listDeleted().filter(({id}) => !repository.getPending(id));
    await limit.map(deletedRecords, record =>
      attempt(`removal/${repository.name}/${record.id}`, async () => {
        assertActive(context);
        await source.removeAttachments?.(context, record);
        await repository.forgetDeleted(record.id);
      }),
    );
  }
  const {repositories} = context.container;
  // The server accepts photos only for a trip that it has.
  const photos = listPendingPhotos(repositories).filter(
    photo => !repositories.trips.getPending(photo.tripId),
  );
  await limit.map(photos, photo => attempt(`photo/${photo.id}`, () => uploadPhoto(context, photo)));
}
