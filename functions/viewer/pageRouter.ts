import {Router, type Response} from 'express';
import type {ViewerContent} from '@/domain/viewer/viewerPage';
import type {Dependencies} from '../dependencies';
import {loadLinkedTrip} from '../sharing/loadLinkedTrip';
import {renderPage} from './renderPage';
import {createSecurityHeaders} from './securityHeaders';

const STATUS_CODES: Record<ViewerContent['kind'], number> = {
  'linked-trip': 200,
  'own-trips': 200,
  'not-found': 404,
  unavailable: 503,
};

async function loadLinkContent(
  dependencies: Dependencies,
  shareToken: string,
): Promise<ViewerContent> {
  try {
    const trip = await loadLinkedTrip(dependencies, shareToken);
    return trip ? {kind: 'linked-trip', trip, shareToken} : {kind: 'not-found'};
  } catch (error) {
    dependencies.logger.error('Loading a linked trip failed', {stack: (error as Error).stack});
    return {kind: 'unavailable'};
  }
}

export function createPageRouter(dependencies: Dependencies): Router {
  const {publicBaseUrl: baseUrl, viewer} = dependencies;
  const router = Router();

  function sendPage(response: Response, content: ViewerContent): void {
    const html = renderPage({baseUrl, keys: viewer.keys, content}, response.locals.scriptNonce);
    response.status(STATUS_CODES[content.kind]).type('html').send(html);
  }

  router.use(
    ['/t', '/me'],
    createSecurityHeaders(viewer.authOrigins, viewer.keys.firebaseAuthDomain),
  );
  router.get('/t/:shareToken', async (request, response) => {
    sendPage(response, await loadLinkContent(dependencies, request.params.shareToken));
  });
  router.get('/me', (_request, response) => sendPage(response, {kind: 'own-trips'}));
  router.get('/', (_request, response) => response.redirect(`${baseUrl}/me`));
  return router;
}
