import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { getAppRuntime } from '../../src/presentation/providers/appRuntime';
import { adapters, changeAppState, pressControl, renderSignedInApp } from '../support/renderApp';

const PERMISSION_SHEET_TITLE = 'Don’t miss a visitor';

async function openAddressSheet() {
  await renderSignedInApp();
  await pressControl(/flat \d+/);
  await screen.findByRole('button', { name: 'Close' });
}

/** The permission sheet opens by itself when the app resumes with notifications turned off. */
async function requestPermissionSheet() {
  await changeAppState('background');
  adapters.push.ringSettings.disabledNames.add('notifications');
  await changeAppState('active');
  await screen.findByText(/Intercom calls may not ring/);
  await waitFor(() => expect(getAppRuntime(adapters).queryClient.isFetching()).toBe(0));
}

test('an opening sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openAddressSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a second sheet does not open over the first', async () => {
  await openAddressSheet();

  await requestPermissionSheet();

  expect(screen.queryByText(PERMISSION_SHEET_TITLE)).not.toBeOnTheScreen();
});

test('a second sheet opens once the first has closed', async () => {
  await openAddressSheet();
  await requestPermissionSheet();

  await pressControl('Close');

  expect(await screen.findByText(PERMISSION_SHEET_TITLE)).toBeOnTheScreen();
});

test.each([
  ['Android’s Back', 'requestClose'],
  ['VoiceOver’s escape gesture', 'accessibilityEscape'],
])('%s closes a sheet', async (_, eventName) => {
  await openAddressSheet();

  fireEvent(screen.getByRole('button', { name: 'Close' }), eventName);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen());
});
