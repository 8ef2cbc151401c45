import { fireEvent, screen } from '@testing-library/react-native';
import { buildChannel } from '../../dev/fixtures/city';
import { buildCall } from '../../dev/fixtures/intercom';
import { pressControl, renderSignedInApp, sendServerEvent, server } from '../support/renderApp';

async function renderChannelList() {
  server.setResponse('get', '/channels', [1, 2, 3].map(buildChannel));
  await renderSignedInApp();
  await pressControl('TV');
  await screen.findByText('Channel 1');
}

async function renderFirstChannel() {
  await renderChannelList();
  await pressControl(/Channel 1/);
}

test('shows the first letter for a logo that does not load', async () => {
  await renderChannelList();

  expect(screen.getAllByText('C', { includeHiddenElements: true })).toHaveLength(3);
});

test.each([
  ['Next channel', 2],
  ['Previous channel', 3],
])('%s from the first of three plays channel %s', async (label, expectedOrder) => {
  await renderFirstChannel();

  await pressControl(label);

  expect(screen.getByTestId('video-surface')).toHaveProp('uri', buildChannel(expectedOrder).streamUrl);
});

test('an incoming call stops the stream', async () => {
  await renderFirstChannel();

  await sendServerEvent({ type: 'call', call: buildCall() });

  expect(screen.queryByTestId('video-surface', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a tap on the picture hides the controls', async () => {
  await renderFirstChannel();

  fireEvent.press(screen.getByTestId('video-surface'));

  expect(screen.queryByRole('button', { name: 'Next channel' })).not.toBeOnTheScreen();
});

test('a playback error brings hidden controls back', async () => {
  await renderFirstChannel();
  fireEvent.press(screen.getByTestId('video-surface'));

  fireEvent(screen.getByTestId('video-surface'), 'error');

  expect(await screen.findByRole('button', { name: 'Next channel' })).toBeVisible();
});

test('says so when the operator has removed the playing channel', async () => {
  await renderFirstChannel();
  server.setResponse('get', '/channels', [buildChannel(2)]);

  fireEvent(screen.getByTestId('video-surface'), 'error');

  expect(await screen.findByText('This channel is no longer on the list')).toBeVisible();
});

test('offers only Close for a removed channel', async () => {
  await renderFirstChannel();
  server.setResponse('get', '/channels', []);

  fireEvent(screen.getByTestId('video-surface'), 'error');

  await screen.findByText('This channel is no longer on the list');
  expect(screen.getByRole('button')).toHaveAccessibleName('Close');
});
