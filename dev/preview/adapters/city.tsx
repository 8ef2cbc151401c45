import type { CityAdapters } from '../../../src/infrastructure/adapters/cityAdapters';

export const previewCityAdapters: CityAdapters = {};
