import {screen} from '@testing-library/react-native';
import {openDrawerItem, pressByRole, renderApp} from '../support/renderApp';

test('Next leads through the three cards to the charging map', async () => {
  await renderApp({settings: {tourDone: false}});

  await pressByRole('button', 'Next');
  await pressByRole('button', 'Next');
  await pressByRole('button', 'Get started');

  expect(await screen.findByRole('tab', {name: 'Charge'})).toBeSelected();
});

test('a skipped tour does not show after a restart', async () => {
  const {disk} = await renderApp({settings: {tourDone: false}});
  await pressByRole('button', 'Skip');
  screen.unmount();

  await renderApp({disk});

  expect(screen.getByRole('tab', {name: 'Charge'})).toBeSelected();
});

test('Settings reopens the tour', async () => {
  await renderApp();
  await openDrawerItem('Settings');

  await pressByRole('button', 'Show the tour again');

  expect(screen.getByText('Find a free charger')).toBeOnTheScreen();
});
