import {act, screen, waitFor} from '@testing-library/react-native';
import {saveTrackAsTrip} from '@/entities/trip/model/saveTrackAsTrip';
import type {AppContainer} from '@/shared/container/appContainer';
import {buildTrack, STRAIGHT_CORNERS} from '../support/hiddenEnds';
import {pressByRole, renderApp} from '../support/renderApp';
import {createLogin, signInContainer} from '../support/testUsers';

async function openSharingTabOffline({corners = STRAIGHT_CORNERS, isSignedIn = true} = {}) {
  async function prepare(container: AppContainer) {
    const fields = {title: 'Morning walk', activity: 'walking', source: 'recorded'} as const;
    await saveTrackAsTrip(container, buildTrack(corners), fields);
    if (isSignedIn) {
      await signInContainer(container, await createLogin());
    }
  }
  const phone = await renderApp({prepare, device: {isOnline: false}});
  await pressByRole('tab', 'Journal');
  await pressByRole('button', /^Morning walk/);
  await pressByRole('tab', 'Sharing');
  return phone;
}

test('a guest is asked to sign in and gets no visibility choice', async () => {
  await openSharingTabOffline({isSignedIn: false});

  expect(screen.getByText(/^Sign in to share this trip/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: 'Public'})).not.toBeOnTheScreen();
});

test('the owner of a 799 m trip is told why others see no route', async () => {
  await openSharingTabOffline({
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

test('a trip made public offline is pending, and its link cannot be copied yet', async () => {
  await openSharingTabOffline();

  await pressByRole('radio', 'Public');

  expect(await screen.findByRole('button', {name: 'Copy link'})).toBeDisabled();
  expect(
    screen.getByText("The previous settings apply until you're back online."),
  ).toBeOnTheScreen();
});

test('a link is no longer shown once a switch to private and back has synced', async () => {
  const {device} = await openSharingTabOffline();
  const waitUntilSynced = () =>
    waitFor(() => expect(screen.getByRole('button', {name: 'Copy link'})).toBeEnabled());
  await pressByRole('radio', 'Public');
  await act(async () => device.setState({isOnline: true}));
  await waitUntilSynced();
  await pressByRole('button', 'Copy link');
  await screen.findByRole('button', {name: 'Revoke link'});

  await act(async () => device.setState({isOnline: false}));
  await pressByRole('radio', 'Private');
  await pressByRole('radio', 'Public');
  await act(async () => device.setState({isOnline: true}));
  await waitUntilSynced();

  await waitFor(() =>
    expect(screen.queryByRole('button', {name: 'Revoke link'})).not.toBeOnTheScreen(),
  );
});

test('showing the ends of a shared trip needs a confirmation', async () => {
  await openSharingTabOffline();
  await pressByRole('radio', 'Friends');

  await pressByRole('switch', 'Hide start and finish');
  await pressByRole('button', 'Cancel');

  expect(
    screen.getByRole('switch', {name: 'Hide start and finish', includeHiddenElements: true}),
  ).toBeChecked();
});

test('a trip saved in Discover is in the saved list', async () => {
  await renderApp();
  await pressByRole('tab', 'Explore');

  await pressByRole('button', 'Save to favorites: Klausen Pass from Altdorf');
  await pressByRole('tab', 'Saved');

  expect(
    await screen.findByRole('button', {name: /^Klausen Pass from Altdorf, Cycling/}),
  ).toBeOnTheScreen();
});

test('a saved trip that is no longer shared is counted and can be removed', async () => {
  const savedRoute = {id: 'saved-1', ownerId: 'seed-ben', tripId: 'greifensee', addedAt: 1};
  await renderApp({prepare: ({repositories}) => repositories.savedRoutes.create(savedRoute)});
  await pressByRole('tab', 'Explore');
  await pressByRole('tab', 'Saved');
  await screen.findByText('1 saved trip is no longer shared');

  await pressByRole('button', 'Remove');

  expect(screen.queryByText('1 saved trip is no longer shared')).not.toBeOnTheScreen();
});

test("another user's trip opens read-only, with its notes and no Sharing tab", async () => {
  await renderApp();
  await pressByRole('tab', 'Explore');

  await pressByRole('button', /^Klausen Pass from Altdorf/);

  expect(await screen.findByText(/^Start early/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Sharing'})).not.toBeOnTheScreen();
});
