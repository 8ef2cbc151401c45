import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import type { AppAdapters } from './src/infrastructure/adapters/appAdapters';
import { getAppRuntime } from './src/presentation/providers/appRuntime';

export function registerApp(adapters: AppAdapters): void {
  // After a reboot, Android loads the bundle with no activity, so the runtime cannot wait for `App` to mount.
  getAppRuntime(adapters);
  AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
}
