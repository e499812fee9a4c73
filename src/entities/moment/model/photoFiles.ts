import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Moment} from '@/domain/moments/moment';
import {withMediaTimeout} from '@/shared/api/timeouts';
import {defineSingleton} from '@/shared/container/appContainer';

const DOWNLOAD_CONCURRENCY = 3;

interface PhotoFiles {
  /** The `mediaUri` of each photo whose file is known to be on this phone. */
  store: StoreApi<ReadonlySet<string>>;
  /** Downloads the photos that are missing. One that fails is tried again on the next call. */
  load(moments: readonly Moment[]): Promise<void>;
}

export const getPhotoFiles = defineSingleton<PhotoFiles>(({services, environment}) => {
  const store = createStore<ReadonlySet<string>>(() => new Set());
  const limitDownloads = pLimit(DOWNLOAD_CONCURRENCY);
  const downloadsByUrl = new Map<string, Promise<void>>();

  function addPaths(paths: string[]): void {
    if (paths.length > 0) {
      store.setState(known => new Set([...known, ...paths]), true);
    }
  }

  function downloadPhoto(url: string): Promise<void> {
    const download =
      downloadsByUrl.get(url) ??
      limitDownloads(() => withMediaTimeout(services.mediaStore.get(url)))
        .then(path => addPaths([path]))
        .finally(() => downloadsByUrl.delete(url));
    downloadsByUrl.set(url, download);
    return download;
  }

  function listMissing(moments: readonly Moment[]): Moment[] {
    return moments.filter(({mediaUri}) => mediaUri !== null && !store.getState().has(mediaUri));
  }

  return {
    store,
    async load(moments) {
      const paths = listMissing(moments).flatMap(moment => moment.mediaUri ?? []);
      const existence = await Promise.all(paths.map(path => services.files.exists(path)));
      addPaths(paths.filter((_, index) => existence[index]));
      if (environment.getState().isOnline) {
        const urls = listMissing(moments).flatMap(moment => moment.mediaUrl ?? []);
        await Promise.allSettled(urls.map(downloadPhoto));
      }
    },
  };
});
