import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneAdapters } from './src/infrastructure/adapters/phone';

const adapters = createPhoneAdapters(API_URL);

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
