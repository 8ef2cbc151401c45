import './support/phone/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../App';
import { getAppRuntime } from '../src/presentation/providers/appRuntime';
import { adapters, server } from './support/renderApp';

test('index.js registers an app that shows Home on the phone adapters', async () => {
  jest.doMock('@env', () => ({ API_URL: server.url }), { virtual: true });
  global.WebSocket = jest.fn(adapters.createWebSocket);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(appName).toBe('Kalitka');
  expect(await screen.findByRole('button', { name: 'Open' })).toBeEnabled();
  expect(BootSplash.hide).toHaveBeenCalled();

  const runtime = getAppRuntime(screen.UNSAFE_getByType(App).props.adapters);
  screen.unmount();
  runtime.stop();
});
