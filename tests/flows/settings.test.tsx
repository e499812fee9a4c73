import {screen} from '@testing-library/react-native';
import {buildTrip} from '../support/builders';
import {openDrawerItem, pressByRole, renderApp} from '../support/renderApp';

test('choosing miles changes the distances in the journal', async () => {
  await renderApp({
    prepare: ({repositories}) =>
      repositories.trips.create(buildTrip({summary: {distanceM: 16_093.44}})),
  });
  await openDrawerItem('Settings');

  await pressByRole('radio', 'Miles');
  await pressByRole('button', 'Back');
  await pressByRole('tab', 'Journal');

  expect(await screen.findAllByText(/10\.0 mi/)).not.toHaveLength(0);
});

test('shared diagnostics hold these facts and nothing else', async () => {
  const {device} = await renderApp({
    prepare: ({repositories}) => repositories.trips.create(buildTrip()),
  });
  await openDrawerItem('Settings');

  await pressByRole('button', /^Diagnostics/);
  await pressByRole('button', 'Share details');

  expect(device.getState().sharedContents).toMatchObject([
    {
      message: [
        'Wayvolt: 1.0.0 (1)',
        'Phone: Simulated phone',
        'System: Preview 1',
        'Free space: 32.0 GB',
        'Connection: Online',
        'Location access: Allowed',
        'Location access, always: Allowed',
        'Camera access: Allowed',
        'Notifications: Allowed',
        'Account: Guest',
        'Trips: 1',
        'Changes waiting to sync: 0',
        'Unreadable items set aside: 0',
      ].join('\n'),
    },
  ]);
});

test('unreadable stored data is reported at launch', async () => {
  await renderApp({prepare: ({services}) => services.storage.setItem('guest/trips/t1', '{"id":')});

  expect(await screen.findByText(/We couldn't read 1 saved item/)).toBeOnTheScreen();
});
