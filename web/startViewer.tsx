import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import '@fontsource/roboto/900.css';
import '@/shared/theme/global.css';
import './viewer.css';
import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {
  PAGE_DATA_ELEMENT_ID,
  ROOT_ELEMENT_ID,
  type ViewerKeys,
  type ViewerPage,
} from '@/domain/viewer/viewerPage';
import {NotFoundPage, UnavailablePage} from './page/MessagePages';
import {ViewerProvider, type ViewerServices} from './page/ViewerProvider';
import {LinkedTripPage} from './trip/LinkedTripPage';

async function loadContent({content}: ViewerPage, services: ViewerServices): Promise<ReactElement> {
  switch (content.kind) {
    case 'linked-trip':
      return <LinkedTripPage trip={content.trip} shareToken={content.shareToken} />;
    case 'own-trips': {
      const [{AccountPage}, authServices] = await Promise.all([
        import('./account/AccountPage'),
        services.loadAuthServices(),
      ]);
      await authServices.auth.authStateReady();
      return <AccountPage {...authServices} />;
    }
    case 'not-found':
      return <NotFoundPage />;
    case 'unavailable':
      return <UnavailablePage />;
  }
}

/** Renders the page that the function embedded in the document. */
export async function startViewer(
  createServices: (keys: ViewerKeys) => ViewerServices,
): Promise<void> {
  const page: ViewerPage = JSON.parse(document.getElementById(PAGE_DATA_ELEMENT_ID)!.textContent);
  const services = createServices(page.keys);
  const content = await loadContent(page, services).catch(() => <UnavailablePage />);
  createRoot(document.getElementById(ROOT_ELEMENT_ID)!).render(
    <ViewerProvider baseUrl={page.baseUrl} MapView={services.MapView}>
      {content}
    </ViewerProvider>,
  );
}
