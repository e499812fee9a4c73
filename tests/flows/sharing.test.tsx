import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import type {AppContainer} from '@/shared/container/appContainer';
import {buildTrack, STRAIGHT_CORNERS} from '../support/hiddenEnds';
import {openDrawerItem, press, renderApp} from '../support/renderApp';
import {createLogin, signInContainer} from '../support/testUsers';

async function openSharingTab({corners = STRAIGHT_CORNERS, isSignedIn = true} = {}) {
  async function prepare(container: AppContainer) {
    const fields = {title: 'Morning walk', activity: 'walking', source: 'recorded'} as const;
    await saveTrackAsTrip(container, buildTrack(corners), fields);
    if (isSignedIn) {
      await signInContainer(container, await createLogin());
    }
  }
  const phone = await renderApp({prepare});
  await press('tab', 'Journal');
  await press('button', /^Morning walk/);
  await press('tab', 'Sharing');
  return phone;
}

function waitUntilSynced() {
  return waitFor(() => expect(screen.queryByText('Change pending')).toBeNull());
}

test('a guest is asked to sign in and gets no visibility choice', async () => {
  await openSharingTab({isSignedIn: false});

  expect(screen.getByText(/^Sign in to share this trip/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: 'Public'})).toBeNull();
});

test('the owner of a 799 m trip is told why others see no route', async () => {
  await openSharingTab({
    corners: [
      [0, 0],
      [799, 0],
    ],
    isSignedIn: false,
  });

  expect(
    await screen.findByText('Others see no route, because it is shorter than 800 m.'),
  ).toBeOnTheScreen();
});

test('a visibility change made offline is pending until the server has it', async () => {
  const {device} = await openSharingTab();
  await waitUntilSynced();
  act(() => device.setState({isOnline: false}));

  await press('radio', 'Friends');
  expect(await screen.findByText('Change pending')).toBeOnTheScreen();

  act(() => device.setState({isOnline: true}));
  await waitUntilSynced();
});

test('showing the ends of a shared trip needs a confirmation', async () => {
  await openSharingTab();
  await press('radio', 'Friends');

  await press('switch', 'Hide start and finish');
  await press('button', 'Cancel');

  expect(
    screen.getByRole('switch', {name: 'Hide start and finish', includeHiddenElements: true}),
  ).toBeChecked();
});

test('a trip saved in Discover is in the saved list', async () => {
  await renderApp();
  await press('tab', 'Explore');

  await press('button', 'Save to favorites: Klausen Pass from Altdorf');
  await press('tab', 'Saved');

  expect(
    await screen.findByRole('button', {name: /^Klausen Pass from Altdorf, Cycling/}),
  ).toBeOnTheScreen();
});

test('a saved trip that is no longer shared is counted and can be removed', async () => {
  const savedRoute = {id: 'saved-1', ownerId: 'seed-ben', tripId: 'greifensee', addedAt: 1};
  await renderApp({prepare: ({repositories}) => repositories.savedRoutes.create(savedRoute)});
  await press('tab', 'Explore');
  await press('tab', 'Saved');
  await screen.findByText('1 saved trip is no longer shared');

  await press('button', 'Remove');

  expect(screen.queryByText('1 saved trip is no longer shared')).toBeNull();
});

test('a friend request can be sent from a search and cancelled', async () => {
  const login = await createLogin();
  await renderApp({prepare: container => signInContainer(container, login)});
  await openDrawerItem('Friends');
  await screen.findByText(/^Friends find you as/);
  fireEvent.changeText(screen.getByLabelText('Search by name or handle'), 'Bianchi');

  await press('button', 'Add: Dario Bianchi');
  await waitFor(() =>
    expect(screen.getByRole('button', {name: 'Cancel: Dario Bianchi'})).toBeEnabled(),
  );
  await press('button', 'Cancel: Dario Bianchi');

  expect(await screen.findByRole('button', {name: 'Add: Dario Bianchi'})).toBeOnTheScreen();
});
