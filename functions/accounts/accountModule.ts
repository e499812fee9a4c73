import {Router} from 'express';
import type {Dependencies} from '../dependencies';
import type {MediaBucket} from '../media/mediaBucket';
import {createMediaBucket} from '../media/mediaBucket';
import {createMediaRouter} from '../media/mediaRouter';
import {createS3ObjectStore} from '../media/s3ObjectStore';
import {object, string} from 'yup';

export interface AccountDependencies {
  mediaBucket: MediaBucket;
}

const environmentSchema = object({
  S3_BUCKET_URL: string().required(),
  S3_REGION: string().required(),
  S3_ACCESS_KEY_ID: string().required(),
  S3_SECRET_ACCESS_KEY: string().required(),
});

export function loadAccountDependencies(environment: NodeJS.ProcessEnv): AccountDependencies {
  const settings = environmentSchema.validateSync({...environment});
  return {
    mediaBucket: createMediaBucket(
      createS3ObjectStore({
        bucketUrl: settings.S3_BUCKET_URL.replace(/\/$/, ''),
        region: settings.S3_REGION,
        accessKeyId: settings.S3_ACCESS_KEY_ID,
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
      }),
    ),
  };
}

export type UserDataDeleter = (dependencies: Dependencies, userId: string) => Promise<void>;

export function createAccountRouter(
  dependencies: Dependencies,
  _deleters: UserDataDeleter[],
): Router {
  return Router().use(createMediaRouter(dependencies));
}
