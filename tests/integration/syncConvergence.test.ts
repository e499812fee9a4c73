import fc from 'fast-check';
import {countPendingRecords} from '@/entities/account/model/pendingChanges';
import {buildTrip} from '../support/builders';
import {startSyncBackend, type SyncBackend, type SyncPhone} from '../support/syncBackend';
import {createLogin} from '../support/testUsers';

const TRIP_IDS = ['t1', 't2', 't3'];

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  tripId: fc.constantFrom(...TRIP_IDS),
  action: fc.oneof(
    {arbitrary: fc.constantFrom('title', 'notes'), weight: 8},
    {arbitrary: fc.constantFrom('sync', 'syncLosingResponses'), weight: 6},
    {arbitrary: fc.constantFrom('toggleConnection', 'restart'), weight: 4},
    {arbitrary: fc.constant('delete'), weight: 1},
  ),
});

let backend: SyncBackend;
beforeAll(async () => {
  backend = await startSyncBackend();
});
afterAll(() => backend.stop());

/** The server applies each commit, and the phone never learns of it. */
async function syncLosingResponses({trips, sync}: SyncPhone) {
  const spy = jest.spyOn(trips, 'acknowledgeUpload').mockRejectedValue(new Error('Lost response'));
  await sync();
  spy.mockRestore();
}

test('random edits, disconnects and restarts converge on the last write of each field', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {minLength: 15, maxLength: 25}),
    async steps => {
      const login = await createLogin();
      const phones = [await backend.createPhone(login), await backend.createPhone(login)];
      const expectedTrips = new Map(TRIP_IDS.map(id => [id, buildTrip({id})]));
      await Promise.all([...expectedTrips.values()].map(phones[0].trips.create));
      await phones[0].sync();
      await phones[1].sync();

      for (const [stepIndex, {phoneIndex, tripId, action}] of steps.entries()) {
        const phone = phones[phoneIndex];
        const {isOnline} = phone.device.getState();
        if (action === 'title' || action === 'notes') {
          // Edits within one millisecond have no defined order.
          await new Promise(resolve => setTimeout(resolve, 5));
          const changes = {[action]: `Step ${stepIndex}`};
          await phone.trips.update(tripId, changes);
          Object.assign(expectedTrips.get(tripId) ?? {}, changes);
        } else if (action === 'delete') {
          await phone.trips.remove(tripId);
          expectedTrips.delete(tripId);
        } else if (action === 'toggleConnection') {
          phone.device.setState({isOnline: !isOnline});
        } else if (action === 'restart') {
          phones[phoneIndex] = await backend.createPhone(login, {
            disk: phone.disk,
            device: {isOnline},
          });
        } else {
          await (action === 'sync' ? phone.sync() : syncLosingResponses(phone));
        }
      }
      for (const phone of [phones[0], phones[1], phones[0]]) {
        phone.device.setState({isOnline: true});
        await phone.sync();
      }

      for (const phone of phones) {
        expect(phone.trips.store.getState().records).toEqual(expectedTrips);
        expect(countPendingRecords(phone.container.repositories)).toBe(0);
      }
    },
  );

  await fc.assert(property, {seed: 6, numRuns: 8, endOnFailure: true});
});
