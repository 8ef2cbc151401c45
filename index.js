import { API_URL } from '@env';
import { registerApp } from './registerApp';
import { createPhoneAdapters } from './src/infrastructure/adapters/phone';

registerApp(createPhoneAdapters(API_URL));
