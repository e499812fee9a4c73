import {join} from 'node:path';
import compression from 'compression';
import express, {Router} from 'express';
import {object, string} from 'yup';
import type {ViewerKeys} from '@/domain/viewer/viewerPage';
import type {Dependencies} from '../dependencies';
import {createAppLinkRouter, type AppIdentity} from './appLinkRouter';
import {createPageRouter} from './pageRouter';

export interface ViewerDependencies {
  viewer: {
    /** Where `buildViewer` wrote the bundle. */
    bundleDirectory: string;
    keys: ViewerKeys;
    /** The origins that the Firebase Auth SDK calls from the browser. */
    authOrigins: string[];
    appIdentity: AppIdentity;
  };
}

const environmentSchema = object({
  GOOGLE_MAPS_WEB_API_KEY: string().required(),
  GOOGLE_MAPS_WEB_MAP_ID: string().required(),
  // Cloud Functions reserves the FIREBASE_ prefix.
  WEB_FIREBASE_API_KEY: string().required(),
  // The Firebase CLI sets it on deployment.
  GCLOUD_PROJECT: string().required(),
  APPLE_TEAM_ID: string().default(''),
  ANDROID_CERT_FINGERPRINTS: string().default(''),
});

export function loadViewerDependencies(environment: NodeJS.ProcessEnv): ViewerDependencies {
  const settings = environmentSchema.validateSync({...environment});
  return {
    viewer: {
      bundleDirectory: join(__dirname, 'viewer'),
      keys: {
        googleMapsApiKey: settings.GOOGLE_MAPS_WEB_API_KEY,
        googleMapId: settings.GOOGLE_MAPS_WEB_MAP_ID,
        firebaseApiKey: settings.WEB_FIREBASE_API_KEY,
        firebaseAuthDomain: `${settings.GCLOUD_PROJECT}.firebaseapp.com`,
      },
      authOrigins: ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'],
      appIdentity: {
        appleTeamId: settings.APPLE_TEAM_ID || null,
        androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS.split(',')
          .map(fingerprint => fingerprint.trim().toUpperCase())
          .filter(Boolean),
      },
    },
  };
}

export function createViewerRouter(dependencies: Dependencies): Router {
  const {bundleDirectory, appIdentity} = dependencies.viewer;
  const hashedFiles = express.static(join(bundleDirectory, 'assets'), {
    immutable: true,
    maxAge: '1y',
  });
  return Router()
    .use(['/viewer', '/t', '/me'], compression())
    .use('/viewer/assets', hashedFiles)
    .use('/viewer', express.static(bundleDirectory, {index: false, redirect: false}))
    .use(createPageRouter(dependencies))
    .use(createAppLinkRouter(appIdentity, dependencies.publicBaseUrl));
}
