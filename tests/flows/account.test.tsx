import {randomUUID} from 'node:crypto';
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

  await waitFor(() => expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen());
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

describe('deleting an Apple account', () => {
  async function openDeletionSheet() {
    const {services} = await renderApp();
    services.accountOutcomes.setState({oauthEmail: `${randomUUID()}@privaterelay.appleid.com`});
    await openDrawerItem('Sign in');
    await pressByRole('button', 'Continue with Apple');
    await waitFor(() => expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen());
    await openDrawerItem('Account');
    await pressByRole('button', 'Delete account');
    await pressByRole('switch', "I know this can't be undone");
    return services;
  }

  test('needs no further question once Apple has confirmed', async () => {
    await openDeletionSheet();

    await pressByRole('button', 'Delete for good');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  test("is possible on a phone without Apple's sign-in, and says how to disconnect", async () => {
    const services = await openDeletionSheet();
    services.oauth.providerIds = ['google.com'];

    await pressByRole('button', 'Delete for good');
    expect(await screen.findByText(/remove Wayvolt under Sign in with Apple/)).toBeOnTheScreen();
    await pressByRole('button', 'Delete anyway');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  test.each([
    ['a cancelled Apple sign-in', {oauth: 'cancelled'}],
    ['a sign-in with another Apple account', {oauthEmail: 'other@example.com'}],
  ] as const)('can be abandoned after %s', async (_description, outcome) => {
    const services = await openDeletionSheet();
    services.accountOutcomes.setState(outcome);

    await pressByRole('button', 'Delete for good');
    await pressByRole('button', 'Cancel');

    await screen.findByRole('button', {name: 'Keep my account', disabled: false});
    await expect(services.auth.currentUser!.reload()).resolves.toBeUndefined();
  });
});
