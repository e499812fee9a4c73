import cors from 'cors';
import express, {type Express} from 'express';
import {createAccountRouter} from './accounts/accountModule';
import {createAlertRouter, deleteAlertData} from './alerts/alertModule';
import type {Dependencies} from './dependencies';
import {createErrorHandler, HttpError} from './http/httpError';
import {createSharingRouter, deleteSharingData} from './sharing/sharingModule';
import {createStationRouter} from './stations/stationModule';
import {createViewerRouter} from './viewer/viewerModule';

export function createApi(dependencies: Dependencies): Express {
  const api = express();
  api.disable('x-powered-by');
  // Requests authenticate by Bearer token and never by cookie, so any origin may call.
  api.use(cors({exposedHeaders: ['ETag', 'Date'], maxAge: 3600}));
  api.use(express.json());
  api.use(createStationRouter(dependencies));
  api.use(createAccountRouter(dependencies, [deleteAlertData, deleteSharingData]));
  api.use(createAlertRouter(dependencies));
  api.use(createSharingRouter(dependencies));
  api.use(createViewerRouter(dependencies));
  api.use(request => {
    throw new HttpError(404, 'not-found', `No route for ${request.method} ${request.path}`);
  });
  api.use(createErrorHandler(dependencies.logger));
  return api;
}
