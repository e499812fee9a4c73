import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {Trip} from '@/domain/trips/trip';
import {createAppContainer} from '@/shared/container/appContainer';
import type {Services} from '@/shared/services/services';
import {buildChargeStop} from '../support/builders';
import {saveDrive} from '../support/evFixtures';
import {pressByRole, renderApp} from '../support/renderApp';

async function openDrive(fields: Partial<Trip> = {}) {
  const phone = await renderApp({
    device: {isOnline: false},
    async prepare(container) {
      await saveDrive(container, fields);
      await container.repositories.chargeStops.create(buildChargeStop({stationName: 'Forest Hub'}));
    },
  });
  await pressByRole('tab', 'Journal');
  await pressByRole('button', /^Drive north/);
  await screen.findByText('Along the route');
  return phone;
}

async function changeActivity(label: string) {
  await pressByRole('button', 'More actions');
  await pressByRole('button', /^Change activity/);
  await pressByRole('radio', label);
  await screen.findByRole('img', {name: label});
  await screen.findByText('Along the route');
}

async function requestTrim() {
  await pressByRole('button', 'More actions');
  await pressByRole('button', 'Trim');
  const slider = await screen.findByRole('adjustable', {name: 'Start'});
  fireEvent(slider, 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
  await pressByRole('button', 'Save');
}

/** Holds the next read of a track. Returns a function that lets the waiting task run to its end. */
function stallTrackRead({storage}: Services) {
  const {getMany} = storage;
  let resume = () => {};
  const resumed = new Promise<void>(resolve => (resume = resolve));
  const reading = new Promise<void>(resolve => {
    jest.spyOn(storage, 'getMany').mockImplementationOnce(async keys => {
      resolve();
      await resumed;
      return getMany(keys);
    });
  });
  // A short track takes no timer after its read, so one timer outlasts the task.
  return () =>
    act(async () => {
      await reading;
      resume();
      await new Promise(resolve => setTimeout(resolve, 0));
    });
}

async function readTrip(services: Services) {
  return (await createAppContainer(services)).repositories.trips.get('trip-1');
}

test('a charge is hidden while its drive is a ride, and returns with the drive', async () => {
  await openDrive();

  await changeActivity('Cycling');
  expect(screen.queryByText('Forest Hub')).not.toBeOnTheScreen();

  await changeActivity('Driving');

  expect(screen.getByText('Forest Hub')).toBeOnTheScreen();
});

test('trimming a drive with battery readings warns that they stay', async () => {
  await openDrive({batteryStartPct: 80});

  await requestTrim();

  expect(screen.getByText(/The battery readings stay as they are/)).toBeOnTheScreen();
});

test('trimming a drive without battery readings does not mention them', async () => {
  await openDrive();

  await requestTrim();

  expect(screen.getByText(/will be deleted\. You can't undo this\.$/)).toBeOnTheScreen();
});

test('a cancelled trim leaves the trip as it was', async () => {
  const {services} = await openDrive();
  const expectedTrip = await readTrip(services);
  await requestTrim();
  const finishTask = stallTrackRead(services);
  await pressByRole('button', 'Trim trip');
  await screen.findByRole('progressbar', {name: 'Trimming the trip'});
  await waitFor(() => expect(screen.queryByText('Trim this trip?')).not.toBeOnTheScreen());

  await pressByRole('button', 'Cancel');
  await finishTask();

  expect(screen.getByRole('button', {name: 'Save'})).toBeEnabled();
  expect(await readTrip(services)).toEqual(expectedTrip);
});

test('a cancelled export opens no share sheet', async () => {
  const {services, device} = await openDrive();
  await pressByRole('button', 'More actions');
  const finishTask = stallTrackRead(services);
  await pressByRole('button', /^Export GPX/);
  await screen.findByRole('progressbar', {name: 'Preparing the GPX file'});

  await pressByRole('button', 'Cancel');
  await finishTask();

  expect(screen.getByRole('button', {name: /^Export GPX/})).toBeOnTheScreen();
  expect(device.getState().sharedContents).toEqual([]);
});
