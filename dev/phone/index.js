// The entry of debug builds. Release builds load the root `index.js`.
import { API_URL } from '@env';
import { DevSettings } from 'react-native';
import { registerApp } from '../../registerApp';
import { createPhoneAdapters } from '../../src/infrastructure/adapters/phone';
import { FakePushService } from './fakePushService';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';
const SCRIPTED_CALL_DELAY_MS = 5000;

const adapters = createPhoneAdapters(API_URL || DEFAULT_API_URL);

function createPushService(dependencies) {
  const pushService = new FakePushService(adapters.push.createPushService(dependencies));
  DevSettings.addMenuItem('Scripted call in 5 seconds', () =>
    setTimeout(() => pushService.emitScriptedCall(), SCRIPTED_CALL_DELAY_MS),
  );
  return pushService;
}

registerApp({ ...adapters, push: { ...adapters.push, createPushService } });
