import {getSettingsStore} from '@/entities/settings/model/settingsStore';
import {getTrackStore} from '@/entities/trip/model/trackStore';
import {createFakePhone} from '../../support/fakePhone';
import storedValues from './version1.json';

// version1.json is the storage that release 1.0.0 wrote. It must never be regenerated.
async function openReleasedStorage() {
  const {disk} = await createFakePhone();
  await disk.app.setMany(storedValues);
  return (await createFakePhone({disk})).container;
}

test.each([
  ['trips', 'trip-1'],
  ['moments', 'moment-1'],
  ['chargeStops', 'charge-1'],
  ['vehicles', 'vehicle-1'],
  ['favoriteStations', 'favorite-1'],
  ['savedRoutes', 'saved-1'],
])('opens %s with every stored field', async (repositoryName, id) => {
  const {fields} = JSON.parse(storedValues[`guest/${repositoryName}/${id}`]);

  const {database} = await openReleasedStorage();

  expect(database.repositories[repositoryName].list()).toMatchObject([{id, ...fields}]);
});

test('keeps an unsynced deletion pending', async () => {
  const {database} = await openReleasedStorage();

  expect(database.repositories.vehicles.getPending('vehicle-2')).toMatchObject({isDeleted: true});
});

test('decodes the track to its last point', async () => {
  const container = await openReleasedStorage();
  const trip = container.database.repositories.trips.get('trip-1')!;

  const [segment] = await getTrackStore(container).loadTrack(trip);

  expect(segment[20]).toEqual({
    t: 1_789_200_200_000,
    lat: 47.008993,
    lon: 8,
    altM: 420,
    speedMps: 5,
    accuracyM: 5,
  });
});

test('keeps the settings', async () => {
  const container = await openReleasedStorage();

  expect(getSettingsStore(container).getState()).toMatchObject({
    tourDone: true,
    units: 'imperial',
    theme: 'dark',
  });
});
