import { screen, waitFor } from '@testing-library/react-native';
import { ADDRESS, buildUser } from '../../dev/fixtures/user';
import { getAppRuntime } from '../../src/presentation/providers/appRuntime';
import { adapters, pressControl, renderSignedInApp, server } from '../support/renderApp';

const RESPONSE_DELAY_MS = 1000;
const SECOND_CONTRACT = {
  accountId: 'account-2',
  contractNo: '4810-9000',
  role: 'member',
  addresses: [{ ...ADDRESS, id: 'address-2', accountId: 'account-2', flat: '7' }],
};

async function selectSecondAddress(responseDelayMs = 0) {
  server.setResponse('get', '/me', buildUser({ contracts: [...buildUser().contracts, SECOND_CONTRACT] }));
  server.setResponse('put', '/me/account', undefined, responseDelayMs);
  await renderSignedInApp();
  await pressControl(/flat 48/);
  await pressControl(/flat 7/, 'radio');
}

async function waitForMutations() {
  await waitFor(() => expect(getAppRuntime(adapters).queryClient.isMutating()).toBe(0));
}

test('choosing an address selects its account', async () => {
  await selectSecondAddress();

  await waitForMutations();
  expect(server.getRequests('put', '/me/account')[0].body).toEqual({ accountId: 'account-2' });
});

test('shows that a change of address is pending', async () => {
  await selectSecondAddress(RESPONSE_DELAY_MS);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  await waitForMutations();
});
