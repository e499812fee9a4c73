import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {DeviceState} from '../../dev/fakes/core/deviceState';
import {FakeMap} from '../../dev/fakes/core/fakeComponents';
import {putBusyStation} from '../support/alertStations';
import {openDrawerItem, pressByRole, renderApp} from '../support/renderApp';
import {createLogin, signInContainer} from '../support/testUsers';
import {createUserApi} from '../support/userApi';

const PUSH_TITLE = 'A Type 2 connector is free';

async function renderSignedIn(device: Partial<DeviceState> = {}) {
  const login = await createLogin();
  const phone = await renderApp({device, prepare: container => signInContainer(container, login)});
  return {...phone, login, userApi: createUserApi(login)};
}

/** Launches the app by the deep link of a busy station. */
async function renderStation() {
  const station = await putBusyStation();
  return {station, ...(await renderSignedIn({incomingUrl: station.url}))};
}

async function setAlert() {
  await pressByRole('button', 'Alert me when free');
  await pressByRole('button', 'Set alert');
  await screen.findByText('Waiting for Type 2');
}

test('a blocked permission is explained, and the picker follows once it is granted', async () => {
  const {device, userApi} = await renderStation();
  const {permissions} = device.getState();
  act(() => device.setState({permissions: {...permissions, notifications: 'blocked'}}));

  await pressByRole('button', 'Alert me when free');
  await pressByRole('button', 'Open Settings');
  expect(device.getState().openedUrls).toEqual(['app-settings:']);
  act(() => device.setState({isForeground: false}));
  act(() => device.setState({isForeground: true, permissions}));

  expect(await screen.findByText('Which connector?')).toBeOnTheScreen();
  expect((await userApi.get('/alerts')).data).toEqual([]);
});

test('a push in the foreground shows a banner, which opens the station', async () => {
  const {station, services} = await renderStation();
  await setAlert();
  await pressByRole('button', 'Back');

  await station.freeConnector();
  await act(() => services.pushControls.deliverPushes());
  await pressByRole('button', new RegExp(PUSH_TITLE));

  expect(await screen.findByText('1 of 2 free')).toBeOnTheScreen();
  expect(screen.queryByText(PUSH_TITLE)).not.toBeOnTheScreen();
});

test('a banner replaces the toast that would cover it', async () => {
  const {station, services} = await renderStation();
  await setAlert();

  await station.freeConnector();
  await act(() => services.pushControls.deliverPushes());
  await screen.findByText(PUSH_TITLE);

  expect(screen.queryByText('Alert set for Type 2.')).not.toBeOnTheScreen();
});

test('without a distributor, a fired alert shows as a notification while recording', async () => {
  const {station, services, device} = await renderStation();
  services.pushControls.state.setState({hasDistributor: false});
  await pressByRole('button', 'Alert me when free');
  expect(await screen.findByText('This phone has no push app')).toBeOnTheScreen();
  await pressByRole('button', 'Set alert');
  await screen.findByText('Waiting for Type 2');

  act(() => device.setState({isForeground: false, clockOffsetMs: 20_000}));
  await station.freeConnector();
  await services.trackRecorder.start();
  const point = {t: services.clock.getTime(), lat: 47, lon: 8, altM: 0, speedMps: 0, accuracyM: 5};
  await act(() => services.trackRecorder.deliver([point]));

  await waitFor(() =>
    expect(services.pushControls.state.getState().notifications).toMatchObject([
      {title: PUSH_TITLE, url: station.url},
    ]),
  );
});

test('a banner replaces the toast that would cover it', async () => {
  const {station, services} = await renderStation();
  await setAlert();

  await station.freeConnector();
  await act(() => services.pushControls.deliverPushes());
  await screen.findByText(PUSH_TITLE);

  expect(screen.queryByText('Alert set for Type 2.')).not.toBeOnTheScreen();
});

test('without a distributor, a fired alert shows as a banner on another screen', async () => {
  const {station, services} = await renderStation();
  services.pushControls.state.setState({hasDistributor: false});
  await setAlert();
  await pressByRole('button', 'Back');

  await station.freeConnector();

  expect(await screen.findByText(PUSH_TITLE)).toBeOnTheScreen();
});

test('the Alerts screen shows an alert that another device has just set', async () => {
  const {stationId} = await putBusyStation();
  const {userApi} = await renderSignedIn();
  await openDrawerItem('Alerts');
  await screen.findByText('No alerts yet');

  await userApi.post('/alerts', {stationId, connectorType: 'Type2'});

  expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
});

test('an alert is cancelled from the Alerts screen', async () => {
  const {stationId} = await putBusyStation();
  const {userApi} = await renderSignedIn();
  await userApi.post('/alerts', {stationId, connectorType: 'Type2'});
  await openDrawerItem('Alerts');

  await pressByRole('button', 'Cancel the Type 2 alert at Old Mill Garage');
  await pressByRole('button', 'Cancel alert');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('0 of 20')).toBeOnTheScreen();
});

test('a phone that has signed out gets no push', async () => {
  const {station, services} = await renderStation();
  await setAlert();
  await pressByRole('button', 'Back');
  await openDrawerItem('Account');
  await pressByRole('button', 'Sign out');
  await pressByRole('button', 'Yes, sign out');
  await screen.findByText("You're browsing as a guest");

  await station.freeConnector();

  expect(await services.pushControls.listSentPushes()).toEqual([]);
});

test('an area is drawn, named and saved, and then deleted', async () => {
  const {userApi} = await renderSignedIn();
  await openDrawerItem('Watched areas');
  await pressByRole('button', 'Add an area');

  await pressByRole('button', 'Save area');
  expect(await screen.findByText('Give this area a name.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Cabin');
  const map = screen.UNSAFE_getAllByType(FakeMap).at(-1)!;
  await act(async () => map.props.onPress({lat: 64.5, lon: 28.5}));
  await pressByRole('button', 'Save area');

  await pressByRole('button', 'Edit Cabin, 10 km radius');
  expect((await userApi.get('/areas')).data).toMatchObject([{centerLat: 64.5, centerLon: 28.5}]);
  await pressByRole('button', 'Delete area');
  await pressByRole('button', 'Delete');
  expect(await screen.findByText('No watched areas yet')).toBeOnTheScreen();
});
