import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getRecorder} from '@/entities/recording/model/recorder';
import {createAppContainer} from '@/shared/container/appContainer';
import {createDevice, type DeviceState} from '../../dev/fakes/core/deviceState';
import type {FakeServices} from '../../dev/fakes/createFakeServices';
import {generateSampleRoute} from '../../dev/routes/sampleRoutes';
import {buildVehicle, START_TIME} from '../support/builders';
import {createFakePhone} from '../support/fakePhone';
import {WALK_OPTIONS} from '../support/recordingPhone';
import {openDrawerItem, pressByRole, renderApp} from '../support/renderApp';
import {serializeGpx} from '../support/serializeGpx';

const {permissions} = createDevice().getState();
const WALK = generateSampleRoute('1 km walk with a stop', START_TIME);

async function readTrips(services: FakeServices) {
  return (await createAppContainer(services)).repositories.trips.list();
}

async function renderRecordTab(options: Parameters<typeof renderApp>[0] = {}) {
  const phone = await renderApp({...options, device: {isOnline: false, ...options.device}});
  await pressByRole('tab', 'Record');
  return phone;
}

test('a walk is recorded offline, shows on other tabs and lands in the journal', async () => {
  const {services} = await renderRecordTab();
  await pressByRole('radio', 'Walking');
  await pressByRole('button', 'Start');
  await screen.findByText('Recording · Walking');
  await act(() => services.routePlayer.play(WALK));
  await pressByRole('button', 'Pause');
  await screen.findByText('Paused · Walking');
  await pressByRole('button', 'Resume');

  await pressByRole('tab', 'Journal');
  await pressByRole('button', /^Recording, 1\.0 km/);
  await pressByRole('button', 'Stop');
  await pressByRole('button', 'Finish');

  await pressByRole('button', 'Back');
  expect(await screen.findByRole('button', {name: / walk.*1\.0 km/})).toBeOnTheScreen();
});

test('a drive with an EV asks for the battery level at the start and at the end', async () => {
  const {services} = await renderRecordTab({
    prepare: ({repositories}) => repositories.vehicles.create(buildVehicle()),
  });
  await pressByRole('radio', 'Ioniq');
  await pressByRole('button', 'Start');
  fireEvent.changeText(await screen.findByLabelText('Battery level'), '80');
  await pressByRole('button', 'Continue');
  await screen.findByRole('button', {name: 'Log charge'});
  await act(() => services.routePlayer.play(WALK));

  await pressByRole('button', 'Stop');
  await pressByRole('button', 'Finish');
  await screen.findByText('Battery at the end');
  fireEvent.changeText(screen.getByLabelText('Battery level'), '79,5');
  await pressByRole('button', 'Continue');

  await screen.findByRole('tab', {name: 'Stats'});
  expect(await readTrips(services)).toMatchObject([
    {vehicleId: 'vehicle-1', batteryKwh: 60, batteryStartPct: 80, batteryEndPct: 79.5},
  ]);
});

test('a charge logged on the way is in the currency of the current country', async () => {
  const {services} = await renderRecordTab({
    prepare: ({repositories}) => repositories.vehicles.create(buildVehicle()),
  });
  await pressByRole('radio', 'Ioniq');
  await pressByRole('button', 'Start');
  await pressByRole('button', 'Skip');
  await screen.findByText('Recording · Driving');
  await act(() => services.routePlayer.play(WALK));

  await pressByRole('button', 'Log charge');

  expect(await screen.findByLabelText('Currency')).toHaveDisplayValue('CHF');
});

test('"always" is explained once, and a refusal still starts the recording', async () => {
  await renderRecordTab({
    device: {
      permissions: {...permissions, location: 'requestable', backgroundLocation: 'requestable'},
    },
  });
  await pressByRole('button', 'Start');
  await pressByRole('button', 'Not now');
  await pressByRole('button', 'Stop');
  await pressByRole('button', 'Discard');
  await pressByRole('button', 'Discard trip');

  await pressByRole('button', 'Start');

  expect(await screen.findByText('Recording · Driving')).toBeOnTheScreen();
});

test('a refused permission disables Start and links to the settings', async () => {
  const {device} = await renderRecordTab({
    device: {
      permissions: {...permissions, location: 'requestable'},
      permissionPromptResult: 'blocked',
    },
  });

  await pressByRole('button', 'Start');
  await screen.findByText("We can't see your location");
  await pressByRole('button', 'Settings');

  expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
  expect(device.getState().openedUrls).toEqual(['app-settings:']);
});

test.each<[Partial<DeviceState>, string]>([
  [{isLocationEnabled: false}, 'Location is turned off'],
  [{isLocationPrecise: false}, 'Your location is approximate'],
])('with %j, Start is disabled under "%s"', async (device, notice) => {
  await renderRecordTab({device});

  await screen.findByText(notice);

  expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
});

test('after a kill while paused, the next launch offers to finish the trip', async () => {
  const killed = await createFakePhone();
  const recorder = getRecorder(killed.container);
  await recorder.start(WALK_OPTIONS);
  await killed.services.routePlayer.play(WALK);
  await recorder.pause();

  const {services} = await renderApp({disk: killed.disk, device: {isOnline: false}});
  await screen.findByText('Your trip is safe');
  await pressByRole('button', 'Finish');

  await waitFor(async () =>
    expect(await readTrips(services)).toMatchObject([{state: 'finished', summary: {stopCount: 1}}]),
  );
});

test('Apple Health and a GPX file import from Settings', async () => {
  const {services} = await renderApp({device: {isOnline: false}});
  const text = serializeGpx({title: 'Genève', activity: 'walking'}, WALK);
  const bytes = Buffer.from(text.replace('UTF-8', 'ISO-8859-1'), 'latin1');
  services.documentPicker.document = {
    name: 'a.gpx',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  };
  await openDrawerItem('Settings');

  await pressByRole('button', /^Import from Apple Health/);
  await screen.findByText('2 imported');
  await pressByRole('button', 'Done');
  await pressByRole('button', /^Import a GPX file/);
  await pressByRole('radio', 'Hiking');
  await pressByRole('button', 'Add to journal');

  await screen.findByRole('tab', {name: 'Stats'});
  expect(await readTrips(services)).toMatchObject([
    {source: 'health'},
    {source: 'health'},
    {source: 'gpx', title: 'Genève', activity: 'hiking'},
  ]);
});
