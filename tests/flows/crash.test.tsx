import {render, screen} from '@testing-library/react-native';
import {App} from '@/app/App';
import {fakeComponents} from '../../dev/fakes/core/fakeComponents';
import {createFakePhone} from '../support/fakePhone';
import {pressByRole} from '../support/renderApp';

test('a failed launch shows the fallback, and Try again recovers', async () => {
  const {services} = await createFakePhone({components: fakeComponents});
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Storage is locked'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<App services={services} />);
  await screen.findByText('Something went wrong');

  await pressByRole('button', 'Try again');

  expect(await screen.findByText('Find a free charger')).toBeOnTheScreen();
});
