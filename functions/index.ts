import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {string} from 'yup';
import {loadAccountDependencies} from './accounts/accountModule';
import {loadAlertDependencies} from './alerts/alertModule';
import {createFunctions} from './createFunctions';
import {loadFeedDependencies} from './feeds/feedModule';
import {loadViewerDependencies} from './viewer/viewerModule';

const app = initializeApp();

export const {api, poller, tripTrigger} = createFunctions(() => ({
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: {getTime: Date.now},
  logger,
  publicBaseUrl: string()
    .label('PUBLIC_BASE_URL')
    .url()
    .required()
    .validateSync(process.env.PUBLIC_BASE_URL)
    .replace(/\/$/, ''),
  ...loadAccountDependencies(process.env),
  ...loadAlertDependencies(process.env),
  ...loadFeedDependencies(process.env),
  ...loadViewerDependencies(process.env),
}));
