import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {terminate, type Firestore} from 'firebase/firestore';
import {App} from '@/app/App';
import {getSettingsStore, type Settings} from '@/entities/settings/model/settingsStore';
import type {AppContainer} from '@/shared/container/appContainer';
import {fakeComponents} from '../../dev/fakes/core/fakeComponents';
import {createFakePhone, type FakePhoneOptions} from './fakePhone';

const firestores: Firestore[] = [];
afterEach(() => Promise.all(firestores.splice(0).map(terminate)));

interface RenderOptions extends FakePhoneOptions {
  settings?: Partial<Settings>;
  /** Stores data before the app launches. */
  prepare?: (container: AppContainer) => Promise<unknown>;
}

/** Jest has no layout engine, so maps appear only after this reports their size. */
export function layOutMaps() {
  for (const surface of screen.queryAllByTestId('map-surface')) {
    fireEvent(surface, 'layout', {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 700}}});
  }
}

export async function pressByRole(
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
) {
  const element = await screen.findByRole(role, {name});
  await act(async () => void fireEvent.press(element));
  layOutMaps();
}

export async function openDrawerItem(name: string) {
  await pressByRole('button', 'Open menu');
  // Reanimated reveals the drawer through animated props, which Jest's tree does not receive.
  const drawer = within(screen.getByTestId('drawer', {includeHiddenElements: true}));
  const options = {includeHiddenElements: true};
  const item = drawer.queryByLabelText(name, options) ?? drawer.getByText(name, options);
  await act(async () => void fireEvent.press(item));
  layOutMaps();
}

/** Launches the whole app on a simulated phone, past the tour unless `settings` says otherwise. */
export async function renderApp({settings, prepare, ...phoneOptions}: RenderOptions = {}) {
  const {container, ...phone} = await createFakePhone({
    components: fakeComponents,
    ...phoneOptions,
  });
  if (!phoneOptions.disk) {
    await getSettingsStore(container).save({tourDone: true, ...settings});
  }
  firestores.push(phone.services.firestore);
  await prepare?.(container);
  render(<App services={phone.services} />);
  await screen.findAllByRole('button');
  layOutMaps();
  return phone;
}
