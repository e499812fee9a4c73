import {fireEvent, screen} from '@testing-library/react-native';
import {saveJourney} from '@/entities/trip/model/journeyWrites';
import type {AppContainer} from '@/shared/container/appContainer';
import {FakeMap} from '../../dev/fakes/core/fakeComponents';
import {START_TIME} from '../support/builders';
import {buildPhoto, toPhotoUri} from '../support/photos';
import {pressByRole, renderApp} from '../support/renderApp';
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
  await pressByRole('tab', 'Journal');
  return phone;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('the empty journal leads to Record', async () => {
  await openJournal({});

  await pressByRole('button', 'Record your first trip');

  expect(screen.getByRole('tab', {name: 'Record'})).toBeSelected();
});

test('the journal lists and filters trips without reading a track', async () => {
  const {services} = await renderApp({prepare: saveTwoTrips, device: {isOnline: false}});
  const reads = [jest.spyOn(services.storage, 'getItem'), jest.spyOn(services.storage, 'getMany')];
  await pressByRole('tab', 'Journal');

  await pressByRole('radio', 'Walking');

  expect(screen.getByText('Lunch walk')).toBeOnTheScreen();
  expect(screen.queryByText('Morning ride')).not.toBeOnTheScreen();
  expect(JSON.stringify(reads.map(read => read.mock.calls))).not.toContain('track/');
});

test('combining overlapping trips is refused with both named', async () => {
  await openJournal({prepare: container => saveTwoTrips(container, START_TIME + 60_000)});
  await pressByRole('button', 'Select trips');
  await pressByRole('checkbox', /^Morning ride/);
  await pressByRole('checkbox', /^Lunch walk/);

  await pressByRole('button', 'Combine into journey');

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
  await pressByRole('button', /^Weekend/);
  await pressByRole('button', 'Add a trip');
  await pressByRole('button', /^Ride home/);
  expect(screen.getByText(/^Everyone can see “Weekend”/)).toBeOnTheScreen();

  await pressByRole('button', 'Add and share');

  expect(await screen.findByLabelText('Distance 9.0 km')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Weekend'})).toBeOnTheScreen();
});

test('deleting a journey can keep its trips', async () => {
  await openJournal({
    prepare: async container =>
      saveJourney(container, {id: 'journey', title: 'Weekend'}, await saveTwoTrips(container)),
  });
  await pressByRole('button', /^Weekend/);
  await pressByRole('button', 'More actions');
  await pressByRole('button', 'Delete journey');

  await pressByRole('button', /^Keep its trips/);

  expect(await screen.findByRole('button', {name: /^Morning ride,/})).toBeOnTheScreen();
  expect(screen.queryByText('Weekend')).not.toBeOnTheScreen();
});

test('a title over the limit gets a field message and keeps the notes', async () => {
  await openJournal();
  await pressByRole('button', /^Morning ride/);
  await pressByRole('button', 'Add notes');
  await typeText('Notes', 'Headwind all the way');
  await typeText('Title', 'a'.repeat(121));
  await pressByRole('button', 'Save');
  expect(await screen.findByText('Use at most 120 characters.')).toBeOnTheScreen();

  await typeText('Title', 'Windy ride');
  await pressByRole('button', 'Save');

  expect(await screen.findByRole('heading', {name: 'Windy ride'})).toBeOnTheScreen();
  expect(await screen.findByText('Headwind all the way')).toBeOnTheScreen();
});

test('an unplaced photo is placed by hand', async () => {
  const {services} = await openJournal();
  services.selectLibraryPhotos([toPhotoUri(buildPhoto())]);
  await pressByRole('button', /^Morning ride/);
  await pressByRole('tab', 'Moments');
  await pressByRole('button', 'Add photos');
  await pressByRole('button', 'Place on the route');

  await pressByRole('button', 'Place it here');

  expect(await screen.findByRole('button', {name: 'Options for Photo'})).toBeOnTheScreen();
  expect(screen.getByText(/^10:0\d · 1\.5 km$/)).toBeOnTheScreen();
  expect(screen.queryByText('Unplaced')).not.toBeOnTheScreen();
});

test('a blocked camera leads to Settings', async () => {
  const {device} = await openJournal();
  device.setState(({permissions}) => ({permissions: {...permissions, camera: 'blocked'}}));
  await pressByRole('button', /^Morning ride/);
  await pressByRole('tab', 'Moments');
  await pressByRole('button', 'Open the camera');

  await pressByRole('button', 'Open Settings');

  expect(device.getState().openedUrls).toEqual(['app-settings:']);
});

test("adding a note to a journey keeps the map's lines", async () => {
  await openJournal({
    prepare: async container =>
      saveJourney(container, {id: 'journey', title: 'Day out'}, await saveTwoTrips(container)),
  });
  await pressByRole('button', /^Day out/);
  await pressByRole('tab', 'Moments');
  await pressByRole('button', 'Add a note');
  const getPolylines = () => screen.UNSAFE_getAllByType(FakeMap).at(-1)!.props.polylines;
  const polylines = getPolylines();

  await typeText('Note', 'Ice cream');
  await pressByRole('button', 'Save');

  await screen.findByRole('button', {name: 'Options for Note: Ice cream'});
  expect(polylines).toHaveLength(4);
  expect(getPolylines()).toBe(polylines);
});
