import {Router} from 'express';
import {documentIdSchema, statusQuerySchema} from '@/domain/stations/stationRequests';
import type {CoreDependencies} from '../coreDependencies';
import {HttpError} from '../http/httpError';
import {readManifest, readTileStatuses, requireStation} from './readStations';
import {getStationCollections} from './stationCollections';

export function createStationRouter(dependencies: CoreDependencies): Router {
  const router = Router();

  router.get('/station-tiles', async (_request, response) => {
    response.set('Cache-Control', 'no-cache').json(await readManifest(dependencies));
  });

  router.get('/station-tiles/status', async (request, response) => {
    const {tileIds} = statusQuerySchema.validateSync(request.query);
    response.set('Cache-Control', 'no-store').json(await readTileStatuses(dependencies, tileIds));
  });

  router.get('/station-tiles/:tileId/:version', async (request, response) => {
    const tileId = documentIdSchema.label('tileId').validateSync(request.params.tileId);
    const {version} = request.params;
    const {tiles} = getStationCollections(dependencies.firestore);
    const tile = (await tiles.doc(tileId).get()).data();
    if (tile?.version !== version) {
      throw new HttpError(404, 'tile-not-found', `No tile with id ${tileId} at version ${version}`);
    }
    response
      .set({
        'Cache-Control': 'public, max-age=31536000, immutable',
        'Content-Encoding': 'gzip',
        ETag: `"${version}"`,
      })
      .type('json')
      .send(tile.gzippedData);
  });

  router.get('/stations/:stationId', async (request, response) => {
    const stationId = documentIdSchema.label('stationId').validateSync(request.params.stationId);
    response.set('Cache-Control', 'no-store').json(await requireStation(dependencies, stationId));
  });

  return router;
}
