import { screen } from '@testing-library/react-native';
import { pressControl, renderSignedInApp, server } from '../support/renderApp';

test('disables Share clip for a day that failed to load', async () => {
  server.setRefusal('get', '/intercoms/{intercom_id}/archive', 500, 'internal_error');
  await renderSignedInApp();
  await pressControl(/^Intercom/);

  await pressControl('Archive');

  await screen.findAllByText('Retry');
  expect(screen.getByRole('button', { name: 'Share clip' })).toBeDisabled();
});
