import { PHONE_POSITION } from '../../../dev/fixtures/city';

export function createFakeCityAdapters() {
  return {
    connectToWifi: jest.fn(async () => 'connected'),
    getCurrentPosition: jest.fn(async () => PHONE_POSITION),
  };
}
