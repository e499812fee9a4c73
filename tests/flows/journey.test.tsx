import {screen} from '@testing-library/react-native';
import {saveJourney} from '@/entities/trip/model/journeyWrites';
import type {AppContainer} from '@/shared/container/appContainer';
import {buildMoment, START_TIME} from '../support/builders';
import {pressByRole, renderApp} from '../support/renderApp';
import {saveStraightTrip} from '../support/straightTrips';
import {createLogin, signInContainer} from '../support/testUsers';

const SECOND_START_TIME = START_TIME + 4 * 3_600_000;

/** Stores "Weekend": a ride at 10:00 in UTC+2, and one at 13:00 in UTC+1. */
async function saveWeekend(container: AppContainer) {
  const parts = [
    await saveStraightTrip(container, {id: 'first'}),
    await saveStraightTrip(container, {id: 'second', startAt: SECOND_START_TIME}),
  ];
  await container.repositories.trips.update('second', {
    summary: {...parts[1].summary, utcOffsetMinutes: 60},
  });
  await saveJourney(container, {id: 'journey', title: 'Weekend'}, parts);
}

/** Opens the journal offline, after `changeData` has run on a journey that the server has. */
async function openSyncedJournal(changeData: (container: AppContainer) => Promise<unknown>) {
  const login = await createLogin();
  await renderApp({
    device: {isOnline: false},
    async prepare(container) {
      await signInContainer(container, login);
      await saveWeekend(container);
      const {trips} = container.repositories;
      for (const {id} of trips.list()) {
        const record = trips.getPending(id)!;
        await trips.acknowledgeUpload(login.userId, record, record);
      }
      await changeData(container);
    },
  });
  await pressByRole('tab', 'Journal');
  await screen.findByText('Weekend');
}

test('each time on a journey is in the UTC offset of its part', async () => {
  await renderApp({device: {isOnline: false}, prepare: saveWeekend});
  await pressByRole('tab', 'Journal');

  await pressByRole('button', /^Weekend/);

  expect(await screen.findByText('10:00')).toBeOnTheScreen();
  expect(screen.getByText('13:10')).toBeOnTheScreen();
});

test('a journey that the server has shows no Pending badge', async () => {
  await openSyncedJournal(async () => {});

  expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
});

test.each<[string, (container: AppContainer) => Promise<unknown>]>([
  ['a new title', ({repositories}) => repositories.trips.update('second', {title: 'Ride home'})],
  ['a new note', ({repositories}) => repositories.moments.create(buildMoment({tripId: 'second'}))],
])('a journey shows the Pending badge while one of its parts has %s', async (_, changeData) => {
  await openSyncedJournal(changeData);

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});
