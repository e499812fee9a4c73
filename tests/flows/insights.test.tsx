import {fireEvent, screen} from '@testing-library/react-native';
import type {AppContainer} from '@/shared/container/appContainer';
import {buildTrip} from '../support/builders';
import {saveDrive} from '../support/evFixtures';
import {openDrawerItem, pressByRole, renderApp} from '../support/renderApp';

async function prepareTwoYears(container: AppContainer) {
  await saveDrive(container);
  await container.repositories.trips.create(
    buildTrip({id: 'old-ride', summary: {startAt: Date.parse('2025-05-01'), countries: ['FI']}}),
  );
}

test('insights open on the latest year and switch to all time', async () => {
  await renderApp({prepare: prepareTwoYears});
  await openDrawerItem('Insights');
  expect(await screen.findByLabelText('Distance 200 km')).toBeOnTheScreen();

  await pressByRole('button', '2026');
  await pressByRole('radio', 'All time');

  expect(await screen.findByLabelText('Distance 220 km')).toBeOnTheScreen();
  expect(screen.getByText('2 active days')).toBeOnTheScreen();
  expect(screen.getByText('Finland')).toBeOnTheScreen();
});

test('a personal best opens its trip', async () => {
  await renderApp({prepare: prepareTwoYears});
  await openDrawerItem('Insights');

  await pressByRole('button', 'Longest drive 200 km, Drive north');

  expect(await screen.findByRole('heading', {name: 'Drive north'})).toBeOnTheScreen();
});

test('a trip is compared with one found by search', async () => {
  await renderApp({
    async prepare(container) {
      await saveDrive(container);
      await saveDrive(container, {id: 'trip-2', title: 'Zürich again'});
      await saveDrive(container, {id: 'trip-3', title: 'Another drive'});
    },
  });
  await pressByRole('tab', 'Journal');
  await pressByRole('button', /^Drive north/);
  await pressByRole('button', 'More actions');
  await pressByRole('button', 'Compare with another trip');

  fireEvent.changeText(await screen.findByLabelText('Search your trips'), 'zurich');
  expect(screen.queryByRole('button', {name: /^Another drive/})).not.toBeOnTheScreen();
  await pressByRole('button', /^Zürich again/);

  expect(await screen.findByLabelText('Distance: A 200 km, B 200 km')).toBeOnTheScreen();
});
