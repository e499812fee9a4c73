import {fireEvent, screen} from '@testing-library/react-native';
import type {Trip} from '@/domain/trips/trip';
import type {AppContainer} from '@/shared/container/appContainer';
import {buildChargeStop, buildVehicle, START_TIME} from '../support/builders';
import {saveDrive} from '../support/evFixtures';
import {openDrawerItem, pressByRole, renderApp} from '../support/renderApp';

const READINGS = {vehicleId: 'vehicle-1', batteryKwh: 60, batteryStartPct: 80, batteryEndPct: 30};

function prepareDrive(fields: Partial<Trip> = READINGS, chargeStops = [buildChargeStop()]) {
  return async (container: AppContainer) => {
    await container.repositories.vehicles.create(buildVehicle());
    await saveDrive(container, fields);
    await Promise.all(chargeStops.map(container.repositories.chargeStops.create));
  };
}

async function openEnergyTab() {
  await pressByRole('tab', 'Journal');
  await pressByRole('button', /^Drive north/);
  await pressByRole('tab', 'EV');
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('a bad battery level gets a field message and keeps the rest of the form', async () => {
  await renderApp({prepare: prepareDrive({}, [])});
  await openEnergyTab();
  await pressByRole('button', 'Add battery readings');
  await pressByRole('radio', 'Ioniq');
  await typeText('At the end', '30');

  for (const text of ['101', '-1', 'full']) {
    await typeText('At the start', text);
    await pressByRole('button', 'Save readings');
    expect(await screen.findByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
  }
  await typeText('At the start', ' 80,0 ');
  await pressByRole('button', 'Save readings');

  expect(await screen.findByLabelText('Estimated consumption 15.0 kWh/100 km')).toBeOnTheScreen();
});

test('consumption follows the units setting', async () => {
  await renderApp({settings: {units: 'imperial'}, prepare: prepareDrive()});

  await openEnergyTab();

  expect(await screen.findByLabelText('Estimated consumption 32.2 kWh/100 mi')).toBeOnTheScreen();
});

test('Add on a stretch opens the charge that lacks its reading', async () => {
  await renderApp({prepare: prepareDrive()});
  await openEnergyTab();

  await pressByRole('button', 'Add a reading to stretch 2');
  await typeText('Battery after', '75');
  await pressByRole('button', 'Save charge');

  expect(await screen.findByText('75% → 30%')).toBeOnTheScreen();
});

test('an overnight charge adds to the cost but not to the consumption', async () => {
  const overnightCharge = buildChargeStop({id: 'night', at: START_TIME + 14 * 3_600_000, cost: 8});
  await renderApp({prepare: prepareDrive(READINGS, [buildChargeStop(), overnightCharge])});

  await openEnergyTab();

  expect(await screen.findByLabelText('Estimated consumption 20.0 kWh/100 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cost €13.00')).toBeOnTheScreen();
  expect(screen.getByText('Outside the drive: cost only')).toBeOnTheScreen();
});

test('deleting a charge takes its energy out of the consumption', async () => {
  await renderApp({prepare: prepareDrive(READINGS, [buildChargeStop({stationName: 'Hub'})])});
  await openEnergyTab();

  await pressByRole('button', /^Hub/);
  await pressByRole('button', 'Delete charge');
  await pressByRole('button', 'Delete');

  expect(await screen.findByLabelText('Estimated consumption 15.0 kWh/100 km')).toBeOnTheScreen();
});

test("editing and deleting a vehicle leave its trips' consumption as it was", async () => {
  await renderApp({prepare: prepareDrive()});
  await openDrawerItem('Garage');

  await pressByRole('button', 'Edit Ioniq');
  await typeText('Battery capacity', '90');
  await pressByRole('button', 'Save vehicle');
  expect(await screen.findByLabelText('Measured range 450 km')).toBeOnTheScreen();
  await pressByRole('button', 'Edit Ioniq');
  await pressByRole('button', 'Delete vehicle');
  await pressByRole('button', 'Delete');
  await screen.findByText('Your garage is empty');
  await pressByRole('button', 'Back');
  await openEnergyTab();

  expect(await screen.findByLabelText('Estimated consumption 20.0 kWh/100 km')).toBeOnTheScreen();
});

test('a failed save is reported and keeps what was typed', async () => {
  const {device} = await renderApp();
  await openDrawerItem('Garage');
  await pressByRole('button', 'Add a vehicle');
  await typeText('Name', 'Zoe');
  await typeText('Battery capacity', '52');
  device.setState({isStorageFull: true});

  await pressByRole('button', 'Save vehicle');

  // The open sheet is modal, so Testing Library counts the toast above it as hidden.
  expect(
    await screen.findByText(/We couldn't save that/, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zoe');
});
