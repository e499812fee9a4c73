import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import '@fontsource/roboto/900.css';
import './preview.css';
import {createRoot} from 'react-dom/client';
import {App} from '@/app/App';
import {getSettingsStore} from '@/entities/settings/model/settingsStore';
import {createAppContainer} from '@/shared/container/appContainer';
import type {FakeServices} from '../fakes/createFakeServices';
import {addSampleJournal} from '../sample/addSampleJournal';
import {createPreviewServices} from './createPreviewServices';
import {DevPanel} from './panel/DevPanel';
import type {PreviewOptions} from './previewOptions';

async function prepareFirstLaunch(services: FakeServices, options: PreviewOptions): Promise<void> {
  const container = await createAppContainer(services);
  await getSettingsStore(container).save(options.settings ?? {});
  if (options.hasSampleJournal) {
    await addSampleJournal(container);
  }
}

const options = window.previewOptions ?? {};
const services = await createPreviewServices(options);
if ((await services.storage.getAllKeys()).length === 0) {
  await prepareFirstLaunch(services, options);
}
window.services = services;

createRoot(document.getElementById('phone')!).render(<App services={services} />);
createRoot(document.getElementById('panel')!).render(<DevPanel services={services} />);
