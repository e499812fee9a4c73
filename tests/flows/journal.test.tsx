import {fireEvent, screen} from '@testing-library/react-native';
import {saveJourney} from '@/entities/trip/model/journeyWrites';
import type {AppContainer} from '@/shared/container/appContainer';
import {START_TIME} from '../support/builders';
import {buildPhoto, toPhotoUri} from '../support/photos';
import {press, renderApp} from '../support/renderApp';
import {saveStraightTrip} from '../support/straightTrips';

const HOUR_MS = 3_600_000;

async function saveTwoTrips(container: AppContainer, walkStartAt = START_TIME + HOUR_MS) {
  return [
    await saveStraightTrip(container, {title: 'Morning ride'}),
    await saveStraightTrip(container, {
      title: 'Lunch walk',
      activity: 'walking',
      startAt: walkStartAt,
    }),
  ];
}

async function openJournal(options: Parameters<typeof renderApp>[0] = {prepare: saveTwoTrips}) {
  const phone = await renderApp({...options, device: {isOnline: false, ...options.device}});
  await press('tab', 'Journal');
  return phone;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('the empty journal leads to Record', async () => {
  await openJournal({});

  await press('button', 'Record your first trip');

  expect(screen.getByRole('tab', {name: 'Record'})).toBeSelected();
});

test('the journal lists and filters trips without reading a track', async () => {
  const {services} = await renderApp({prepare: saveTwoTrips, device: {isOnline: false}});
  const reads = [jest.spyOn(services.storage, 'getItem'), jest.spyOn(services.storage, 'getMany')];
  await press('tab', 'Journal');

  await press('radio', 'Walking');

  expect(screen.getByText('Lunch walk')).toBeOnTheScreen();
  expect(screen.queryByText('Morning ride')).toBeNull();
  expect(JSON.stringify(reads.map(read => read.mock.calls))).not.toContain('track/');
});

test('combining overlapping trips is refused with both named', async () => {
  await openJournal({prepare: container => saveTwoTrips(container, START_TIME + 60_000)});
  await press('button', 'Select trips');
  await press('checkbox', /^Morning ride/);
  await press('checkbox', /^Lunch walk/);

  await press('button', 'Combine into journey');

  expect(screen.getByText(/^“Morning ride” and “Lunch walk” overlap in time/)).toBeOnTheScreen();
});

test('adding a trip to a public journey asks first, and keeps its title', async () => {
  await openJournal({
    async prepare(container) {
      await saveJourney(
        container,
        {id: 'journey', title: 'Weekend'},
        await saveTwoTrips(container),
      );
      await container.repositories.trips.update('journey', {visibility: 'public'});
      await saveStraightTrip(container, {title: 'Ride home', startAt: START_TIME + 2 * HOUR_MS});
    },
  });
  await press('button', /^Weekend/);
  await press('button', 'Add a trip');
  await press('button', /^Ride home/);
  expect(screen.getByText(/^Everyone can see “Weekend”/)).toBeOnTheScreen();

  await press('button', 'Add and share');

  expect(await screen.findByLabelText('Distance 9.0 km')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Weekend'})).toBeOnTheScreen();
});

test('deleting a journey can keep its trips', async () => {
  await openJournal({
    prepare: async container =>
      saveJourney(container, {id: 'journey', title: 'Weekend'}, await saveTwoTrips(container)),
  });
  await press('button', /^Weekend/);
  await press('button', 'More actions');
  await press('button', 'Delete journey');

  await press('button', /^Keep its trips/);

  expect(await screen.findByRole('button', {name: /^Morning ride,/})).toBeOnTheScreen();
  expect(screen.queryByText('Weekend')).toBeNull();
});

test('a title over the limit gets a field message and keeps the notes', async () => {
  await openJournal();
  await press('button', /^Morning ride/);
  await press('button', 'Add notes');
  await typeText('Notes', 'Headwind all the way');
  await typeText('Title', 'a'.repeat(121));
  await press('button', 'Save');
  expect(await screen.findByText('Use at most 120 characters')).toBeOnTheScreen();

  await typeText('Title', 'Windy ride');
  await press('button', 'Save');

  expect(await screen.findByRole('heading', {name: 'Windy ride'})).toBeOnTheScreen();
  expect(await screen.findByText('Headwind all the way')).toBeOnTheScreen();
});

test('an unplaced photo is placed by hand', async () => {
  const {services} = await openJournal();
  services.selectLibraryPhotos([toPhotoUri(buildPhoto())]);
  await press('button', /^Morning ride/);
  await press('tab', 'Moments');
  await press('button', 'Add photos');
  await press('button', 'Place on the route');

  await press('button', 'Place it here');

  expect(await screen.findByRole('button', {name: 'Options for Photo'})).toBeOnTheScreen();
  expect(screen.getByText(/^10:0\d · 1\.5 km$/)).toBeOnTheScreen();
  expect(screen.queryByText('Unplaced')).toBeNull();
});

test('a blocked camera leads to Settings', async () => {
  const {device} = await openJournal();
  device.setState(({permissions}) => ({permissions: {...permissions, camera: 'blocked'}}));
  await press('button', /^Morning ride/);
  await press('tab', 'Moments');
  await press('button', 'Open the camera');

  await press('button', 'Open Settings');

  expect(device.getState().openedUrls).toEqual(['app-settings:']);
});
