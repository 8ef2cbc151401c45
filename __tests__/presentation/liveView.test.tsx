import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { buildCall, buildEvent, buildIntercom } from '../../dev/fixtures/intercom';
import {
  changeAppState,
  getNavigation,
  pressControl,
  renderSignedInApp,
  sendServerEvent,
  server,
} from '../support/renderApp';

async function renderLiveView() {
  await renderSignedInApp();
  await pressControl('Live view');
  return screen.findByTestId('video-surface');
}

test('starts muted', async () => {
  expect(await renderLiveView()).toHaveProp('isMuted', true);
});

test('shows a failed opening until the next attempt', async () => {
  server.setRefusal('post', '/intercoms/{intercom_id}/open', 504, 'panel_timeout');
  await renderLiveView();
  await pressControl('Open');
  await screen.findByText('Panel not responding, try again');
  server.setResponse('post', '/intercoms/{intercom_id}/open', buildEvent());

  await pressControl('Open');

  await screen.findByRole('button', { name: 'Opened' });
  expect(screen.queryByText('Panel not responding, try again')).not.toBeOnTheScreen();
});

test('says Live once frames arrive', async () => {
  fireEvent(await renderLiveView(), 'firstFrame');

  expect(screen.getByText('Live')).toBeVisible();
});

test('does not say Live while buffering', async () => {
  const surface = await renderLiveView();
  fireEvent(surface, 'firstFrame');

  fireEvent(surface, 'bufferingChange', true);

  expect(screen.queryByText('Live')).not.toBeOnTheScreen();
});

test('continues with a new token after a playback error', async () => {
  const surface = await renderLiveView();
  const liveUrl = 'http://127.0.0.1/media/new-token/live.m3u8';
  server.setResponse('get', '/intercoms', [buildIntercom({ liveUrl })]);

  fireEvent(surface, 'error');

  await waitFor(() => expect(screen.getByTestId('video-surface')).toHaveProp('uri', liveUrl));
});

test('stops streaming when a call covers the screen', async () => {
  await renderLiveView();

  await sendServerEvent({ type: 'call', call: buildCall() });

  expect(screen.queryByTestId('video-surface', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('says so when access to the door ends', async () => {
  await renderLiveView();
  server.setResponse('get', '/intercoms', []);

  await sendServerEvent({ type: 'access_changed' });

  expect(await screen.findByText('This door isn’t available')).toBeVisible();
});

test('stops streaming in the background', async () => {
  await renderLiveView();

  await changeAppState('background');

  expect(screen.queryByTestId('video-surface')).not.toBeOnTheScreen();
});

test('goes back only on a swipe from the edge', async () => {
  await renderLiveView();

  expect(getNavigation().getCurrentOptions().fullScreenGestureEnabled).toBe(false);
});

test('Back leaves full screen before it leaves the screen', async () => {
  await renderLiveView();
  await pressControl('Full screen');

  await act(async () => getNavigation().goBack());

  expect(screen.getByRole('button', { name: 'Full screen' })).toBeOnTheScreen();
});

test('a call shows the status bar that full screen has hidden', async () => {
  await renderLiveView();
  await pressControl('Full screen');

  await sendServerEvent({ type: 'call', call: buildCall() });

  // React Native merges the props of all status bars, and the one mounted last wins.
  const statusBarProps = Object.assign({}, ...screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props));
  expect(statusBarProps.hidden).toBe(false);
});

test('the door opens from full screen', async () => {
  server.setResponse('post', '/intercoms/{intercom_id}/open', buildEvent());
  await renderLiveView();
  await pressControl('Full screen');

  await pressControl('Open');

  expect(await screen.findByRole('button', { name: 'Opened' })).toBeOnTheScreen();
});

test('the screen returns to portrait when access to the door ends in full screen', async () => {
  await renderLiveView();
  await pressControl('Full screen');
  server.setResponse('get', '/intercoms', []);

  await sendServerEvent({ type: 'access_changed' });

  await screen.findByText('This door isn’t available');
  expect(getNavigation().getCurrentOptions().orientation).toBe('portrait_up');
});
