import type { CityAdapters } from '../../../src/infrastructure/adapters/cityAdapters';

export const previewCityAdapters: CityAdapters = {
  async connectToWifi({ ssid }) {
    console.info(`A phone hands ssid=${ssid} to the system here; a browser cannot.`);
    return 'saved';
  },
  getCurrentPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        reject,
      ),
    ),
};
