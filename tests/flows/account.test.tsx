import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {signOut} from 'firebase/auth';
import {buildVehicle} from '../support/builders';
import {openDrawerItem, pressByRole, renderApp} from '../support/renderApp';
import {createLogin, signInContainer, type Login} from '../support/testUsers';

const prepareGuestVehicle = ({repositories}) =>
  repositories.vehicles.create(buildVehicle({id: 'v1'}));

async function submitPassword({email, password}: Login) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await act(async () => void fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
}

async function listVehicleKeys({disk}: Awaited<ReturnType<typeof renderApp>>) {
  return (await disk.app.getAllKeys()).filter(key => key.includes('/vehicles/'));
}

test('a wrong password shows the error and leaves the guest data', async () => {
  const login = await createLogin();
  const phone = await renderApp({prepare: prepareGuestVehicle});
  await openDrawerItem('Sign in');

  await submitPassword({...login, password: 'wrong password'});

  expect(await screen.findByText(/e-mail and password don't match/)).toBeOnTheScreen();
  expect(await listVehicleKeys(phone)).toEqual(['guest/vehicles/v1']);
});

test.each([
  ['Add to my account', (userId: string) => `user/${userId}/vehicles/v1`],
  ['Keep separate', () => 'guest/vehicles/v1'],
])('signing in asks about guest data: %s', async (answer, getExpectedKey) => {
  const login = await createLogin();
  const phone = await renderApp({prepare: prepareGuestVehicle});
  await openDrawerItem('Sign in');
  await submitPassword(login);

  await pressByRole('button', answer);

  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
  expect(await listVehicleKeys(phone)).toEqual([getExpectedKey(login.userId)]);
});

test('a signed-in launch syncs pending changes', async () => {
  const login = await createLogin();
  await renderApp({
    prepare: container =>
      prepareGuestVehicle(container).then(() => signInContainer(container, login)),
  });

  await openDrawerItem('Account');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a failed Google sign-in shows an error and signs nobody in', async () => {
  const {services} = await renderApp();
  services.accountOutcomes.setState({oauth: 'failed'});
  await openDrawerItem('Sign in');

  await pressByRole('button', 'Continue with Google');

  expect(await screen.findByText(/We couldn't sign you in/)).toBeOnTheScreen();
  expect(services.auth.currentUser).toBeNull();
});

test('signing out offline warns about unsynced changes and keeps them', async () => {
  const login = await createLogin();
  const phone = await renderApp({
    device: {isOnline: false},
    prepare: container =>
      prepareGuestVehicle(container).then(() => signInContainer(container, login)),
  });
  await openDrawerItem('Account');

  await pressByRole('button', 'Sign out');
  expect(await screen.findByText(/Not in your account yet: 1 change\./)).toBeOnTheScreen();
  await pressByRole('button', 'Sign out anyway');

  expect(await screen.findByText("You're browsing as a guest")).toBeOnTheScreen();
  expect(await listVehicleKeys(phone)).toEqual([`user/${login.userId}/vehicles/v1`]);
});

test('a launch without a Firebase session keeps the user and pauses sync', async () => {
  const login = await createLogin();
  await renderApp({
    prepare: container =>
      signInContainer(container, login).then(() => signOut(container.services.auth)),
  });

  await openDrawerItem('Account');

  expect(await screen.findByText('Sync is paused')).toBeOnTheScreen();
});
